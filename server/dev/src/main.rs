use std::{net::SocketAddr, path::PathBuf, sync::Arc};

use anyhow::Context as _;
use clap::Parser;
use twinplate_dev_server::{
    create_adapters, create_settings, create_storage_settings, fake_mailer::FakeMailer,
};
use twinplate_server::{backup::BackupCommand, context::Context, server};
use url::Url;

/// Serves the Twinplate API with stand-ins for mail, Apple and the stores. Anyone who can reach
/// it can sign in as anyone.
#[derive(Parser)]
struct Arguments {
    /// Port 0 picks a free port.
    #[arg(long, default_value = "127.0.0.1:8080")]
    bind_address: SocketAddr,
    /// Keeps the data between runs. Default: a temporary directory.
    #[arg(long, global = true)]
    data_directory: Option<PathBuf>,
    /// The address in links and media URLs. Default: the bound address.
    #[arg(long)]
    public_url: Option<Url>,
    /// What the sign-in page's button opens, before `?token=`. Default: the app's own scheme.
    #[arg(long)]
    app_link_url: Option<Url>,
    #[command(subcommand)]
    command: Option<BackupCommand>,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    server::initialize_logging();
    let arguments = Arguments::parse();
    if let Some(command) = arguments.command {
        let data_directory = arguments
            .data_directory
            .context("--data-directory is required")?;
        return command.run(&create_storage_settings(&data_directory));
    }

    let temporary_directory;
    let data_directory = match &arguments.data_directory {
        Some(directory) => directory,
        None => {
            temporary_directory = tempfile::tempdir()?;
            temporary_directory.path()
        }
    };
    let listener = server::bind(arguments.bind_address)?;
    let bound_url = format!("http://{}", listener.local_addr()?);
    let mut settings = create_settings(
        data_directory,
        &arguments.public_url.map_or(bound_url, String::from),
    )?;
    if let Some(app_link_url) = arguments.app_link_url {
        settings.app_link_url = app_link_url.into();
    }
    let mailer = Arc::new(FakeMailer::default());
    let context = Context::open(settings, create_adapters(Arc::clone(&mailer)))?;
    server::print_listen_address(&listener)?;
    Ok(twinplate_dev_server::start(listener, context, mailer)?.await?)
}
