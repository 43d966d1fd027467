//! The values that the API exchanges, each with its validation rules.

pub mod account;
pub mod coins;
mod columns;
pub mod dish;
pub mod email;
pub mod export;
pub mod ids;
pub mod media;
pub mod page;
pub mod pin;
pub mod purchase;
pub mod remake;
pub mod snapshot;
pub mod sync;
pub mod time;
mod validation;
