use std::{
    future::{Ready, ready},
    net::IpAddr,
};

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    error::JsonPayloadError,
    http::header::{AUTHORIZATION, X_FORWARDED_FOR},
    web::{self, JsonConfig, PathConfig, QueryConfig},
};
use futures_util::future::LocalBoxFuture;
use ipnet::IpNet;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::{
    context::Context,
    error::{ApiError, ApiResult, ErrorCode},
    models::{account::Session, page::Cursor},
    services::sessions::{authenticate, create_unauthorized_error},
};

/// Holds a remake whose every text is at its limit in the longest emoji.
const MAX_JSON_BYTE_COUNT: usize = 256 * 1024;

pub fn create_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(MAX_JSON_BYTE_COUNT)
        .error_handler(|error, _| {
            let code = match &error {
                JsonPayloadError::Overflow { .. }
                | JsonPayloadError::OverflowKnownLength { .. } => ErrorCode::PayloadTooLarge,
                JsonPayloadError::ContentType => ErrorCode::UnsupportedMediaType,
                JsonPayloadError::Deserialize(cause) if cause.is_data() => ErrorCode::InvalidValue,
                _ => ErrorCode::MalformedRequest,
            };
            code.with_message(error.to_string()).into()
        })
}

pub fn create_path_config() -> PathConfig {
    PathConfig::default().error_handler(|error, _| {
        ErrorCode::MalformedRequest
            .with_message(error.to_string())
            .into()
    })
}

pub fn create_query_config() -> QueryConfig {
    QueryConfig::default().error_handler(|error, _| {
        ErrorCode::MalformedRequest
            .with_message(error.to_string())
            .into()
    })
}

#[derive(Deserialize, IntoParams)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>, nullable = false, pattern = "^[0-9]{1,18}$")]
    cursor: Option<Cursor>,
}

impl PageQuery {
    pub fn get_cursor(&self) -> Cursor {
        self.cursor.unwrap_or(Cursor::START)
    }
}

fn get_context(request: &HttpRequest) -> ApiResult<&Context> {
    let context = request.app_data::<web::Data<Context>>();
    context
        .map(|context| context.get_ref())
        .ok_or_else(|| ApiError::from_internal("the app has no Context"))
}

/// Authenticates the bearer token and applies the per-kitchen rate limit.
impl FromRequest for Session {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let context = get_context(&request)?;
            let (_, token) = request
                .headers()
                .get(AUTHORIZATION)
                .and_then(|value| value.to_str().ok()?.split_once(' '))
                .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
                .ok_or_else(create_unauthorized_error)?;
            let session = authenticate(context, token).await?;
            context.rate_limits.check_kitchen(session.kitchen_id)?;
            Ok(session)
        })
    }
}

/// Applies the per-address rate limit of the sign-in routes.
pub struct AddressRateLimit;

impl FromRequest for AddressRateLimit {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_context(request).and_then(|context| {
            let address = get_client_address(request, &context.settings.trusted_proxies)?;
            context.rate_limits.check_address(address).map(|()| Self)
        }))
    }
}

/// Follows `X-Forwarded-For` from the right for as long as a trusted proxy wrote the entry.
/// Entries further left come from the client.
fn get_client_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> ApiResult<IpAddr> {
    let mut address = request
        .peer_addr()
        .ok_or_else(|| ApiError::from_internal("the request has no peer address"))?
        .ip();
    let mut forwarded_addresses = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .map(|entry| str::from_utf8(entry).ok()?.trim().parse().ok());
    while trusted_proxies
        .iter()
        .any(|proxy| proxy.contains(&address.to_canonical()))
        && let Some(Some(forwarded_address)) = forwarded_addresses.next_back()
    {
        address = forwarded_address;
    }
    Ok(address)
}
