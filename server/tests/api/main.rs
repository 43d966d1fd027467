//! Tests of the HTTP API, each against its own server on a loopback port.

#![allow(
    clippy::unwrap_used,
    reason = "a panic in a test helper is a test failure"
)]

mod stand_in_server;
#[path = "../support/mod.rs"]
mod support;
mod test_server;

mod account;
mod app_store;
mod apple_sign_in;
mod backup;
mod dev_server;
mod dishes;
mod errors;
mod events;
mod exports;
mod faults;
mod isolation;
mod ledger_property;
mod media;
mod media_cleanup;
mod moderation;
mod openapi;
mod pages;
mod play_store;
mod plaza_feed;
mod plaza_posting;
mod purchases;
mod query_cost;
mod rate_limits;
mod release_binary;
mod remakes;
mod sessions;
mod sign_in;
mod sync;
mod upgrade;

mod prelude {
    pub use futures_util::future::join_all;
    pub use reqwest::Method;
    pub use serde_json::{Value, json};

    pub use crate::{
        support::{client::*, fixtures::*},
        test_server::*,
    };
}
