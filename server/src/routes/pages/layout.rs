use std::sync::LazyLock;

use actix_web::{HttpResponse, http::header};
use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_STANDARD};
use maud::{DOCTYPE, Html, html};

use crate::settings::Settings;

const STYLE_SHEET: &str = include_str!("page.css");
pub const SIGN_IN_SCRIPT: &str = include_str!("sign_in_link.js");

/// Allows these two inline resources and nothing else.
static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    let hash = |text: &str| BASE64_STANDARD.encode(digest(&SHA256, text.as_bytes()));
    format!(
        "default-src 'none'; style-src 'sha256-{}'; script-src 'sha256-{}'; \
         base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
        hash(STYLE_SHEET),
        hash(SIGN_IN_SCRIPT)
    )
});

const FOOTER_LINKS: [(&str, &str); 4] = [
    ("terms", "Terms"),
    ("privacy", "Privacy"),
    ("plaza-rules", "Plaza rules"),
    ("delete-account", "Delete account"),
];

pub fn render_page(settings: &Settings, title: &str, content: Html) -> HttpResponse {
    let page = html! {
        (DOCTYPE)
        html lang="en" {
            head {
                meta charset="utf-8";
                meta name="viewport" content="width=device-width, initial-scale=1";
                title { (title) " · Twinplate" }
                style { (Html::from_already_escaped_const(STYLE_SHEET)) }
            }
            body {
                header {
                    (Html::from_already_escaped_const(include_str!("mark.svg")))
                    "Twinplate"
                }
                main { h1 { (title) } (content) }
                footer {
                    nav aria-label="Legal" {
                        @for (name, label) in FOOTER_LINKS {
                            a href={ (settings.public_url) "/legal/" (name) } { (label) }
                        }
                    }
                    p { (settings.operator_name) " · " (render_contact_link(settings)) }
                }
            }
        }
    };
    HttpResponse::Ok()
        .content_type(header::ContentType::html())
        .insert_header((
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.as_str(),
        ))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .body(page.into_string())
}

pub fn render_contact_link(settings: &Settings) -> Html {
    html! { a href={ "mailto:" (settings.contact_email) } { (settings.contact_email) } }
}
