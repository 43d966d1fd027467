//! The public web pages.

mod layout;
mod legal;
mod sign_in_link;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(sign_in_link::get_sign_in_page)
        // Before `get_legal_page`, whose `{name}` would match `delete-account`.
        .service(legal::get_account_deletion_page)
        .service(legal::get_legal_page);
}
