//! Tests of the HTTP API, each against its own server on a loopback port.

mod openapi;
