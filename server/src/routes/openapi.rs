use actix_web::App;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, RefOr, ResponseBuilder,
        path::Operation,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use super::errors::ErrorBody;

#[derive(OpenApi)]
#[openapi(info(title = "Twinplate"), security(("sessionToken" = [])), components(schemas(ErrorBody)))]
struct BaseDescription;

/// Describes the routes that `configure` registers.
pub fn create_openapi() -> openapi::OpenApi {
    let (_, mut description) = App::new()
        .into_utoipa_app()
        .openapi(BaseDescription::openapi())
        .configure(super::configure)
        .split_for_parts();
    description.info.license = None;
    description
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "sessionToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for item in description.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.put,
            &mut item.post,
            &mut item.patch,
            &mut item.delete,
        ];
        operations.into_iter().flatten().for_each(add_common_errors);
    }
    description
}

/// Adds the errors that follow from an operation's shape, unless it describes them itself.
fn add_common_errors(operation: &mut Operation) {
    let needs_session = operation.security.is_none();
    let has_body = operation.request_body.is_some();
    let has_input = has_body || operation.parameters.is_some();
    let common_errors = [
        (has_input, "400", "`malformed_request`"),
        (needs_session, "401", "`unauthorized`, `account_deleted`"),
        (has_body, "413", "`payload_too_large`"),
        (has_body, "415", "`unsupported_media_type`"),
        (has_body, "422", "`invalid_value`"),
        (needs_session || has_body, "429", "`rate_limited`"),
        (true, "500", "`internal_error`"),
        (
            needs_session || has_body,
            "503",
            "`overloaded`, `server_storage_full`",
        ),
    ];
    for (_, status, description) in common_errors.into_iter().filter(|error| error.0) {
        let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
        let response = ResponseBuilder::new()
            .description(description)
            .content("application/json", content);
        let responses = &mut operation.responses.responses;
        responses
            .entry(status.to_owned())
            .or_insert(RefOr::T(response.build()));
    }
}
