//! What the API tests and the benchmark share.

pub mod client;
pub mod durability;
pub mod fixtures;
pub mod server_process;
pub mod smtp_sink;
