use actix_web::{
    get, post, put,
    web::{Data, Json, Query, ServiceConfig},
};
use serde::{Deserialize, Serialize};
use twinplate_server::{
    context::Context,
    database::sign_in,
    error::{ApiResult, ErrorCode},
    models::email::Email,
    services::magic_link::generate_credential,
};

use crate::{
    fake_mailer::{FakeMailer, ReceivedMail},
    faults::{Fault, FaultState},
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_latest_mail)
        .service(create_sign_in_token)
        .service(get_fault)
        .service(set_fault);
}

#[derive(Deserialize)]
struct MailQuery {
    email: Option<Email>,
}

#[derive(Deserialize)]
struct SignInTokenRequest {
    email: Email,
}

#[derive(Serialize)]
struct SignInToken {
    token: String,
}

#[get("/dev/mail/latest")]
async fn get_latest_mail(
    mailer: Data<FakeMailer>,
    query: Query<MailQuery>,
) -> ApiResult<Json<ReceivedMail>> {
    mailer
        .find_latest(query.email.as_ref())
        .map(Json)
        .ok_or_else(|| ErrorCode::NotFound.with_message("no mail has been sent"))
}

/// Issues a token for `POST /auth/verify` without a mail, and so outside the mail limit.
#[post("/dev/sign-in-token")]
async fn create_sign_in_token(
    context: Data<Context>,
    body: Json<SignInTokenRequest>,
) -> ApiResult<Json<SignInToken>> {
    let (credential, stored_credential) = generate_credential(&context.secrets, body.0.email)?;
    context
        .database
        .write(move |connection| Ok(sign_in::insert_credential(connection, &stored_credential)?))
        .await?;
    Ok(Json(SignInToken {
        token: credential.token,
    }))
}

#[get("/dev/fault")]
async fn get_fault(fault_state: Data<FaultState>) -> Json<Fault> {
    Json(fault_state.lock().clone())
}

#[put("/dev/fault")]
async fn set_fault(fault_state: Data<FaultState>, body: Json<Fault>) -> Json<Fault> {
    *fault_state.lock() = body.clone();
    body
}
