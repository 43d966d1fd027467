use async_trait::async_trait;
use parking_lot::Mutex;
use serde::Serialize;
use twinplate_server::{
    adapters::mail::{Mail, Mailer},
    models::email::Email,
};

/// A sign-in mail, with the parts that a reader would pick out of its text.
#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedMail {
    pub to: Email,
    pub subject: String,
    pub text: String,
    pub link: String,
    pub token: String,
    pub verification_code: String,
}

/// An in-memory mailbox.
#[derive(Default)]
pub struct FakeMailer(Mutex<Vec<ReceivedMail>>);

impl FakeMailer {
    pub fn find_latest(&self, email: Option<&Email>) -> Option<ReceivedMail> {
        let mails = self.0.lock();
        mails
            .iter()
            .rfind(|mail| email.is_none_or(|email| mail.to == *email))
            .cloned()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let received_mail =
            parse_mail(&mail).ok_or_else(|| anyhow::anyhow!("mail has no link or no code"))?;
        self.0.lock().push(received_mail);
        Ok(())
    }
}

fn parse_mail(mail: &Mail) -> Option<ReceivedMail> {
    let link = mail.text.lines().find(|line| line.starts_with("http"))?;
    let code = mail.text.lines().find(|line| line.len() == 8)?;
    Some(ReceivedMail {
        to: mail.to.clone(),
        subject: mail.subject.clone(),
        text: mail.text.clone(),
        link: link.to_owned(),
        token: link.split_once("#token=")?.1.to_owned(),
        verification_code: code.to_owned(),
    })
}
