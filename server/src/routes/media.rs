use std::time::Duration;

use actix_files::NamedFile;
use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::{
    HttpRequest, HttpResponse, ResponseError, get,
    http::{
        StatusCode,
        header::{self, HeaderValue},
    },
    post,
    web::{Bytes, Data, Json, Path},
};
use futures_util::{Stream, TryStreamExt, stream};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::errors::ErrorBody;
use crate::{
    context::Context,
    error::{ApiError, ApiResult, ErrorCode},
    models::{account::Session, ids::MediaKey, media::UploadedMedia},
    services::media,
};

pub fn configure(config: &mut ServiceConfig) {
    config.service(download_media).service(upload_media);
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the form, which the handler reads as a stream"
)]
struct MediaForm {
    /// A JPEG of at most 15 MiB and 64 megapixels, or an M4A or WebM voice note of at most 2 MiB.
    #[schema(format = Binary)]
    file: String,
}

/// Stores a photo or a voice note. A file that no record names is removed after seven days.
#[utoipa::path(request_body(content = MediaForm, content_type = "multipart/form-data"), responses(
    (status = 200, body = UploadedMedia, description = "Stored durably"),
    (status = 408, body = ErrorBody, description = "`request_timeout`: the upload stalled"),
    (status = 413, body = ErrorBody, description = "`payload_too_large`, `media_quota_exceeded`"),
))]
#[post("/media")]
async fn upload_media(
    context: Data<Context>,
    session: Session,
    mut form: Multipart,
) -> ApiResult<Json<UploadedMedia>> {
    let idle_timeout = context.settings.upload_idle_timeout;
    let field = read_next(&mut form, idle_timeout)
        .await?
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(|| {
            ErrorCode::MalformedRequest.with_message("the first form field must be file")
        })?;
    let chunks = read_chunks(field, form, idle_timeout);
    media::upload_file(&context, session.kitchen_id, chunks)
        .await
        .map(Json)
}

/// Ends only after the form's closing boundary, so that the connection stays reusable.
fn read_chunks(
    field: Field,
    form: Multipart,
    idle_timeout: Duration,
) -> impl Stream<Item = ApiResult<Bytes>> {
    stream::try_unfold((field, form), move |(mut field, mut form)| async move {
        if let Some(chunk) = read_next(&mut field, idle_timeout).await? {
            return Ok(Some((chunk, (field, form))));
        }
        drop(field);
        match read_next(&mut form, idle_timeout).await? {
            None => Ok(None),
            Some(_) => {
                Err(ErrorCode::MalformedRequest.with_message("the only form field must be file"))
            }
        }
    })
}

async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
    idle_timeout: Duration,
) -> ApiResult<Option<T>> {
    tokio::time::timeout(idle_timeout, stream.try_next())
        .await
        .map_err(|_| {
            ErrorCode::RequestTimeout.with_message(format!("no data arrived for {idle_timeout:?}"))
        })?
        .map_err(|error| ErrorCode::MalformedRequest.with_message(error.to_string()))
}

/// Gives the API's error body to a refusal by `NamedFile`, which has none.
fn convert_file_error(file_response: &HttpResponse) -> HttpResponse {
    let error = match file_response.status() {
        StatusCode::PRECONDITION_FAILED => ErrorCode::PreconditionFailed
            .with_message("a precondition header does not match the file"),
        StatusCode::RANGE_NOT_SATISFIABLE => {
            ErrorCode::RangeNotSatisfiable.with_message("the Range header is outside the file")
        }
        _ => ErrorCode::MalformedRequest.with_message("the Range header is invalid"),
    };
    let mut response = error.error_response();
    if let Some(range) = file_response.headers().get(header::CONTENT_RANGE) {
        response
            .headers_mut()
            .insert(header::CONTENT_RANGE, range.clone());
    }
    response
}

/// Returns a file to its owner, or the image of a visible Plaza post to any cook. Supports ranges.
#[utoipa::path(params(("key" = MediaKey, Path)), responses(
    (status = 200, description = "The file", content(("image/jpeg"), ("audio/mp4"), ("audio/webm"))),
    (status = 206, description = "The requested range", content(("image/jpeg"), ("audio/mp4"), ("audio/webm"))),
    (status = 304, description = "The cached copy is current"),
    (status = 404, body = ErrorBody, description = "`not_found`"),
    (status = 412, body = ErrorBody, description = "`precondition_failed`"),
    (status = 416, body = ErrorBody, description = "`range_not_satisfiable`"),
))]
#[get("/media/{key}")]
async fn download_media(
    context: Data<Context>,
    session: Session,
    key: Path<MediaKey>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let media = media::open_file(&context, session.kitchen_id, *key).await?;
    let content_type = media
        .kind
        .get_content_type()
        .parse()
        .map_err(ApiError::from_internal)?;
    let mut response = NamedFile::from_file(media.file, media.path)?
        .set_content_type(content_type)
        .disable_content_disposition()
        .into_response(&request);
    if response.status().is_client_error() {
        return Ok(convert_file_error(&response));
    }
    let headers = response.headers_mut();
    headers.insert(
        header::CACHE_CONTROL,
        HeaderValue::from_static("private, max-age=31536000, immutable"),
    );
    headers.insert(header::VARY, HeaderValue::from_static("Authorization"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    Ok(response)
}
