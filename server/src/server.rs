//! Starts the HTTP server. The release and the dev binary differ only in what they pass in.

use std::{
    io::{self, IsTerminal},
    net::{SocketAddr, TcpListener},
    sync::Arc,
    time::Duration,
};

use actix_web::{
    App, Error, HttpServer,
    body::MessageBody,
    dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse},
    web,
};
use anyhow::Context as _;
use tracing_subscriber::EnvFilter;
use utoipa_actix_web::AppExt;

use crate::{context::Context, routes, services::maintenance};

/// Longer than the idle timeouts of proxies and phones, so that the server never closes a
/// connection just as its client reuses it.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(330);
const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(30);
/// Open WebSockets never finish by themselves, so shutdown waits this long at most.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 5;

/// The bound on the `T` of an `App<T>` that can be served.
pub trait Endpoint<B>:
    ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<B>,
        Error = Error,
        InitError = (),
    > + 'static
{
}

impl<B, T> Endpoint<B> for T where
    T: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<B>,
            Error = Error,
            InitError = (),
        > + 'static
{
}

pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,twinplate_server=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(io::stderr)
        .with_ansi(io::stderr().is_terminal())
        .init();
}

pub fn bind(address: SocketAddr) -> anyhow::Result<TcpListener> {
    // The standard library's backlog of 128 drops connections when many phones arrive at once.
    let listen = || {
        let socket = match address {
            SocketAddr::V4(_) => tokio::net::TcpSocket::new_v4()?,
            SocketAddr::V6(_) => tokio::net::TcpSocket::new_v6()?,
        };
        socket.set_reuseaddr(true)?;
        socket.bind(address)?;
        socket.listen(2048)?.into_std()
    };
    listen().with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))
}

/// Prints the line that scripts wait for.
pub fn print_listen_address(listener: &TcpListener) -> io::Result<()> {
    println!("listening on http://{}", listener.local_addr()?);
    Ok(())
}

pub fn create_app(context: Arc<Context>) -> App<impl Endpoint<actix_web::body::BoxBody>> {
    App::new()
        .app_data(web::Data::from(context))
        .into_utoipa_app()
        .configure(routes::configure)
        .into_app()
}

/// Starts the maintenance jobs, and returns the server to await.
pub fn start<T: Endpoint<B>, B: MessageBody + 'static>(
    listener: TcpListener,
    context: Arc<Context>,
    create_app: impl Fn(Arc<Context>) -> App<T> + Clone + Send + 'static,
) -> io::Result<Server> {
    tokio::spawn(maintenance::run_periodically(Arc::clone(&context)));
    Ok(HttpServer::new(move || create_app(Arc::clone(&context)))
        .tcp_nodelay(true)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .client_request_timeout(REQUEST_HEAD_TIMEOUT)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}
