use actix_web::{HttpResponse, get, web::Data};
use maud::{Html, html};

use super::layout::{SIGN_IN_SCRIPT, render_page};
use crate::context::Context;

/// The page that a sign-in mail links to. It consumes nothing, because mail scanners fetch links.
#[utoipa::path(tag = "pages", security(()), responses(
    (status = 200, body = String, content_type = "text/html", description = "A page whose button opens the app"),
))]
#[get("/auth/link")]
pub async fn get_sign_in_page(context: Data<Context>) -> HttpResponse {
    let content = html! {
        div #complete-link hidden {
            p.lead { "One more tap and you are in your kitchen." }
            a #open-app .button href=(context.settings.app_link_url) { "Open Twinplate" }
        }
        p #incomplete-link .lead {
            "This link could not be read. Open it again from the mail, or ask the app for a new one."
        }
        aside {
            h2 { "Not on your phone?" }
            p { "The same mail holds an 8-character code. Type it in the app, where you asked for the link." }
        }
        script { (Html::from_already_escaped_const(SIGN_IN_SCRIPT)) }
    };
    render_page(&context.settings, "Sign in", content)
}
