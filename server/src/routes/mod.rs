//! HTTP handlers. Each parses a request, calls one service and shapes the reply.

mod account;
mod auth;
mod coins;
mod errors;
mod events;
mod exports;
mod extractors;
mod health;
mod media;
mod openapi;
mod pages;
mod plaza;
mod sync;

use actix_web::web;
use utoipa_actix_web::service_config::ServiceConfig;

pub use openapi::create_openapi;

pub fn configure(config: &mut ServiceConfig) {
    config
        .app_data(extractors::create_json_config())
        .app_data(extractors::create_path_config())
        .app_data(extractors::create_query_config())
        .configure(sync::configure)
        .configure(plaza::configure)
        .configure(media::configure)
        .configure(exports::configure)
        .configure(coins::configure)
        .configure(account::configure)
        .configure(auth::configure)
        .configure(pages::configure)
        .service(events::open_events)
        .service(health::get_health)
        .route("/health", web::head().to(actix_web::HttpResponse::Ok))
        .default_service(web::to(errors::reject_unknown_route));
}
