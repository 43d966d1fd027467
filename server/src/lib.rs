//! The Twinplate server. Dependencies point one way: routes → services → database, adapters.

pub mod adapters;
pub mod backup;
pub mod context;
pub mod database;
pub mod error;
pub mod models;
pub mod routes;
pub mod schema;
pub mod server;
pub mod services;
pub mod settings;
