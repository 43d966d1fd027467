use maud::{DOCTYPE, html};

use super::magic_link::{CREDENTIAL_LIFETIME, Credential};
use crate::{adapters::mail::Mail, models::email::Email};

const SUBJECT: &str = "Sign in to Twinplate";
const LINK_INSTRUCTION: &str = "Open this link on your phone to sign in to your kitchen:";
const CODE_INSTRUCTION: &str = "Reading this on another device? Type this code in the app:";

pub fn compose_sign_in_mail(to: Email, public_url: &str, credential: &Credential) -> Mail {
    // Browsers do not send the fragment, so the token appears in no access log.
    let link = format!("{public_url}/auth/link#token={}", credential.token);
    let code = &credential.verification_code;
    let footer = format!(
        "The link and the code work once, within {} minutes. \
         If you did not ask to sign in, you can ignore this mail.",
        CREDENTIAL_LIFETIME.as_secs() / 60
    );
    // Mail clients drop style sheets, so styles are inline.
    let html = html! {
        (DOCTYPE)
        html lang="en" {
            body style="margin:0;padding:32px 16px;background:#FBF8F2;color:#211D18;font:16px/1.5 system-ui,sans-serif" {
                div style="max-width:440px;margin:auto;padding:32px;background:#FFFFFF;border-radius:20px" {
                    h1 style="margin:0;font:600 26px Georgia,serif" { (SUBJECT) }
                    p { (LINK_INSTRUCTION) }
                    a href=(link) style="display:block;padding:14px;border-radius:26px;background:#1F6444;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none" {
                        "Sign in"
                    }
                    p style="margin-top:28px" { (CODE_INSTRUCTION) }
                    p style="padding:14px;border-radius:12px;background:#F1EBE0;font:600 24px monospace;letter-spacing:4px;text-align:center" {
                        (code)
                    }
                    p style="margin:28px 0 0;color:#62594D;font-size:14px" { (footer) }
                }
            }
        }
    };
    Mail {
        to,
        subject: SUBJECT.to_owned(),
        text: format!("{LINK_INSTRUCTION}\n\n{link}\n\n{CODE_INSTRUCTION}\n\n{code}\n\n{footer}\n"),
        html: html.into_string(),
    }
}
