use anyhow::{Context as _, ensure};
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
};
use url::Url;

use super::SERVICE_TIMEOUT;
use crate::{
    models::email::Email,
    settings::{Environment, is_loopback},
};

#[derive(Clone, Debug)]
pub struct Mail {
    pub to: Email,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let url: Url = environment.read_required("SMTP_URL")?;
        let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
        ensure!(
            requires_tls || is_loopback(&url),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is loopback"
        );
        Ok(Self {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
                .context("SMTP_URL is invalid")?
                .build(),
            sender: environment.read_required("MAIL_FROM")?,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(mail.to.as_str().parse()?)
            .subject(mail.subject)
            .message_id(Some(format!(
                "<{}@{}>",
                uuid::Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .multipart(MultiPart::alternative_plain_html(mail.text, mail.html))?;
        tokio::time::timeout(SERVICE_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server timed out")??;
        Ok(())
    }
}
