//! The public web pages.

mod layout;
mod sign_in_link;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config.service(sign_in_link::get_sign_in_page);
}
