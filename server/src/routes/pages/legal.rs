use actix_web::{
    HttpResponse, get,
    web::{Data, Path},
};
use chrono::NaiveDate;
use maud::html;
use serde::Deserialize;
use utoipa::ToSchema;

use super::layout::{render_contact_link, render_page};
use crate::{
    context::Context,
    error::{ApiError, ApiResult},
    routes::errors::ErrorBody,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
enum DocumentName {
    Terms,
    Privacy,
    PlazaRules,
}

/// The format of `legal/*.json`, which the app imports too.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Document {
    title: String,
    effective_date: NaiveDate,
    introduction: String,
    sections: Vec<Section>,
}

#[derive(Deserialize)]
struct Section {
    heading: String,
    paragraphs: Vec<String>,
}

/// A legal text, the same as in the app.
#[utoipa::path(tag = "pages", security(()), params(("name" = inline(DocumentName), Path)), responses(
    (status = 200, body = String, content_type = "text/html", description = "The page"),
    (status = 404, body = ErrorBody, description = "`not_found`: another name"),
))]
#[get("/legal/{name:terms|privacy|plaza-rules}")]
pub async fn get_legal_page(
    context: Data<Context>,
    name: Path<DocumentName>,
) -> ApiResult<HttpResponse> {
    let json = match *name {
        DocumentName::Terms => include_str!("../../../legal/terms.json"),
        DocumentName::Privacy => include_str!("../../../legal/privacy.json"),
        DocumentName::PlazaRules => include_str!("../../../legal/plaza-rules.json"),
    };
    let document: Document = serde_json::from_str(json).map_err(ApiError::from_internal)?;
    let settings = &context.settings;
    let fill_placeholders = |text: &str| {
        text.replace("{{operatorName}}", &settings.operator_name)
            .replace("{{contactEmail}}", &settings.contact_email)
    };
    let content = html! {
        p.date { "In effect from " (document.effective_date.format("%-d %B %Y")) }
        p.lead { (fill_placeholders(&document.introduction)) }
        @for section in &document.sections {
            h2 { (section.heading) }
            @for paragraph in &section.paragraphs {
                p { (fill_placeholders(paragraph)) }
            }
        }
    };
    Ok(render_page(settings, &document.title, content))
}

/// How to delete an account, with or without the app. Google Play requires this page.
#[utoipa::path(tag = "pages", security(()), responses(
    (status = 200, body = String, content_type = "text/html", description = "The page"),
))]
#[get("/legal/delete-account")]
pub async fn get_account_deletion_page(context: Data<Context>) -> HttpResponse {
    let content = html! {
        p.lead { "You can delete your Twinplate account at any time. It cannot be undone." }
        h2 { "In the app" }
        p { "Open Me, then Settings, and tap Delete account. It takes effect at once." }
        h2 { "Without the app" }
        p {
            "Write to " (render_contact_link(&context.settings))
            " from the address you sign in with, and ask us to delete your account. "
            "We will reply to confirm that it is you, and again when it is done."
        }
        h2 { "What is deleted" }
        p {
            "Your email address, dishes, remakes, pins, photos, voice notes and Plaza posts. "
            "Coins you have not spent are forfeited. If you used Sign in with Apple, "
            "that link is removed too."
        }
        h2 { "What we keep" }
        p {
            "The store’s number of each purchase, so that it is never credited twice, and the "
            "number of the deleted kitchen, so that your other phones clear their copy. "
            "Backups hold your data until they are replaced."
        }
    };
    render_page(&context.settings, "Delete your account", content)
}
