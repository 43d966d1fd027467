//! The product's rules. Services know neither Actix nor SQL.

pub mod accounts;
pub mod apple_sign_in;
pub mod coins;
pub mod dishes;
pub mod events;
pub mod exports;
pub mod magic_link;
pub mod maintenance;
pub mod media;
pub mod media_cleanup;
pub mod moderation;
pub mod plaza;
pub mod posting;
pub mod purchases;
pub mod rate_limits;
pub mod remakes;
pub mod secrets;
pub mod session_cache;
pub mod sessions;
mod sign_in_mail;
pub mod sync;
mod word_filter;
