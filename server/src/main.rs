use clap::{Parser, Subcommand};
use twinplate_server::{
    adapters::Adapters,
    backup::BackupCommand,
    context::Context,
    routes, server,
    settings::{Environment, Settings, StorageSettings},
};

/// Serves the Twinplate API. Settings are environment variables; see docs/server.md.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    #[command(flatten)]
    Backup(BackupCommand),
    /// Prints the OpenAPI description of the routes.
    Openapi,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    server::initialize_logging();
    let environment: Environment = std::env::vars_os().collect();
    match Arguments::parse().command {
        None => serve(&environment).await,
        Some(Command::Backup(command)) => command.run(&StorageSettings::read(&environment)?),
        Some(Command::Openapi) => {
            println!("{}", routes::create_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve(environment: &Environment) -> anyhow::Result<()> {
    let settings = Settings::read(environment)?;
    let adapters = Adapters::from_environment(environment)?;
    let listener = server::bind(environment.read_bind_address()?)?;
    let context = Context::open(settings, adapters)?;
    server::print_listen_address(&listener)?;
    let server = server::start(listener, context, server::create_app)?;
    Ok(server.await?)
}
