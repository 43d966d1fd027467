//! Settings from environment variables. An error names its variable and never quotes its value.

use std::{
    collections::HashMap,
    ffi::OsString,
    fmt::Display,
    net::{IpAddr, Ipv4Addr, SocketAddr},
    num::NonZeroU32,
    path::PathBuf,
    str::FromStr,
    time::Duration,
};

use anyhow::{Context as _, Result, anyhow, ensure};
use ipnet::IpNet;
use lettre::{Address, message::Mailbox};
use url::Url;

const MIN_SESSION_SECRET_BYTE_COUNT: usize = 32;
const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_AUTH_RATE_LIMIT: NonZeroU32 = NonZeroU32::new(30).unwrap();
/// Lets a new phone download the media of a large kitchen in a few minutes.
const DEFAULT_API_RATE_LIMIT: NonZeroU32 = NonZeroU32::new(3000).unwrap();
const DEFAULT_MEDIA_QUOTA_BYTES: u64 = 10 * 1024 * 1024 * 1024;
const APP_LINK_URL: &str = "twinplate://sign-in";
const UPLOAD_IDLE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Environment(HashMap<OsString, OsString>);

impl<N: Into<OsString>, V: Into<OsString>> FromIterator<(N, V)> for Environment {
    fn from_iter<I: IntoIterator<Item = (N, V)>>(variables: I) -> Self {
        let pairs = variables.into_iter();
        Self(
            pairs
                .map(|(name, value)| (name.into(), value.into()))
                .collect(),
        )
    }
}

impl Environment {
    /// An empty variable counts as unset.
    pub fn read_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let value = self.0.get(&OsString::from(name));
        let Some(value) = value.filter(|value| !value.is_empty()) else {
            return Ok(None);
        };
        let text = value
            .to_str()
            .with_context(|| format!("{name} is not UTF-8"))?;
        text.parse()
            .map(Some)
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    pub fn read_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.read_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    pub fn is_any_set(&self, names: &[&str]) -> bool {
        names
            .iter()
            .any(|name| !matches!(self.read_optional::<String>(name), Ok(None)))
    }

    /// Reads the file whose path the variable holds.
    pub fn read_file(&self, name: &str) -> Result<String> {
        std::fs::read_to_string(self.read_required::<PathBuf>(name)?)
            .with_context(|| format!("{name} does not name a readable file"))
    }

    pub fn read_bind_address(&self) -> Result<SocketAddr> {
        Ok(self
            .read_optional("BIND_ADDRESS")?
            .unwrap_or(DEFAULT_BIND_ADDRESS))
    }
}

#[derive(Clone)]
pub struct StorageSettings {
    pub database_path: PathBuf,
    pub media_directory: PathBuf,
}

impl StorageSettings {
    pub fn read(environment: &Environment) -> Result<Self> {
        let database_path: String = environment.read_required("DATABASE_URL")?;
        ensure!(
            !database_path.contains("://") && !database_path.contains(":memory:"),
            "DATABASE_URL must be the path of an SQLite file"
        );
        Ok(Self {
            database_path: database_path.into(),
            media_directory: environment.read_required("MEDIA_DIRECTORY")?,
        })
    }
}

pub struct Settings {
    pub storage: StorageSettings,
    /// Has no trailing slash.
    pub public_url: String,
    /// What the sign-in page's button opens, before `?token=`.
    pub app_link_url: String,
    pub session_secret: String,
    pub auth_rate_limit_per_minute: NonZeroU32,
    pub api_rate_limit_per_minute: NonZeroU32,
    pub trusted_proxies: Vec<IpNet>,
    pub media_quota_bytes: u64,
    pub upload_idle_timeout: Duration,
    pub operator_name: String,
    pub contact_email: String,
}

impl Settings {
    pub fn read(environment: &Environment) -> Result<Self> {
        let sender: Mailbox = environment.read_required("MAIL_FROM")?;
        Ok(Self {
            storage: StorageSettings::read(environment)?,
            public_url: read_public_url(environment)?,
            app_link_url: APP_LINK_URL.to_owned(),
            session_secret: read_session_secret(environment)?,
            auth_rate_limit_per_minute: environment
                .read_optional("AUTH_RATE_LIMIT_PER_MINUTE")?
                .unwrap_or(DEFAULT_AUTH_RATE_LIMIT),
            api_rate_limit_per_minute: environment
                .read_optional("API_RATE_LIMIT_PER_MINUTE")?
                .unwrap_or(DEFAULT_API_RATE_LIMIT),
            trusted_proxies: read_trusted_proxies(environment)?,
            media_quota_bytes: environment
                .read_optional("MEDIA_QUOTA_BYTES")?
                .unwrap_or(DEFAULT_MEDIA_QUOTA_BYTES),
            upload_idle_timeout: UPLOAD_IDLE_TIMEOUT,
            operator_name: environment
                .read_optional("OPERATOR_NAME")?
                .or(sender.name)
                .unwrap_or_else(|| sender.email.domain().to_owned()),
            contact_email: environment
                .read_optional::<Address>("CONTACT_EMAIL")?
                .unwrap_or(sender.email)
                .to_string(),
        })
    }
}

pub fn is_loopback(url: &Url) -> bool {
    url.host_str().is_some_and(|host| {
        let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
        host == "localhost" || address.is_ok_and(|address| address.is_loopback())
    })
}

fn read_public_url(environment: &Environment) -> Result<String> {
    let url: Url = environment.read_required("PUBLIC_URL")?;
    ensure!(
        url.scheme() == "https" || (url.scheme() == "http" && is_loopback(&url)),
        "PUBLIC_URL must use https unless its host is loopback"
    );
    ensure!(
        url.query().is_none() && url.fragment().is_none(),
        "PUBLIC_URL must have no query or fragment"
    );
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

fn read_session_secret(environment: &Environment) -> Result<String> {
    let secret: String = environment.read_required("SESSION_SECRET")?;
    ensure!(
        secret.len() >= MIN_SESSION_SECRET_BYTE_COUNT,
        "SESSION_SECRET has {} bytes; expected at least {MIN_SESSION_SECRET_BYTE_COUNT}",
        secret.len()
    );
    Ok(secret)
}

fn read_trusted_proxies(environment: &Environment) -> Result<Vec<IpNet>> {
    let list: Option<String> = environment.read_optional("TRUSTED_PROXIES")?;
    list.iter()
        .flat_map(|list| list.split(','))
        .map(str::trim)
        .map(|entry| {
            entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from))
                .context("TRUSTED_PROXIES must list IP addresses or CIDR ranges")
        })
        .collect()
}
