//! Forced failures of the real routes.

use std::time::Duration;

use actix_web::{
    Error,
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
    web::Data,
};
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use twinplate_server::error::ErrorCode;

/// Longer than any request timeout of the app.
const TIMEOUT_DELAY: Duration = Duration::from_secs(300);

#[derive(Clone, Copy, Default, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
enum FaultMode {
    #[default]
    None,
    Timeout,
    Unauthorized,
    PaymentRequired,
    ServerError,
}

#[derive(Clone, Default, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Fault {
    mode: FaultMode,
    /// Limits the fault to paths that start with it.
    path_prefix: Option<String>,
}

pub type FaultState = Mutex<Fault>;

pub async fn inject_fault(
    fault_state: Data<FaultState>,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let Fault { mode, path_prefix } = fault_state.lock().clone();
    let path = request.path();
    if path.starts_with("/dev/") || !path.starts_with(&path_prefix.unwrap_or_default()) {
        return next.call(request).await;
    }
    let code = match mode {
        FaultMode::None => return next.call(request).await,
        FaultMode::Timeout => {
            tokio::time::sleep(TIMEOUT_DELAY).await;
            ErrorCode::Overloaded
        }
        FaultMode::Unauthorized => ErrorCode::Unauthorized,
        FaultMode::PaymentRequired => ErrorCode::InsufficientCoins,
        FaultMode::ServerError => ErrorCode::InternalError,
    };
    Ok(request.error_response(code.with_message("forced by PUT /dev/fault")))
}
