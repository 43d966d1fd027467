//! The HTTP form of an `ApiError`.

use actix_web::{
    HttpRequest, HttpResponse, ResponseError,
    http::{
        StatusCode,
        header::{RETRY_AFTER, WWW_AUTHENTICATE},
    },
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult, ErrorCode, ErrorDetail},
    models::time::Timestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers; the app shows its translation of `code`.
    message: String,
    /// With `prohibited_word`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    word: Option<String>,
    /// With status 429: when the request can next succeed, in Unix milliseconds.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_at: Option<i64>,
}

/// The error `revision_conflict`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conflict<T> {
    code: ErrorCode,
    message: String,
    current_record: T,
}

impl<T> Conflict<T> {
    fn new(body: ErrorBody, current_record: T) -> Self {
        Self {
            code: body.code,
            message: body.message,
            current_record,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        use ErrorCode::*;
        match self.code {
            MalformedRequest => StatusCode::BAD_REQUEST,
            Unauthorized | AccountDeleted | InvalidCredentials => StatusCode::UNAUTHORIZED,
            InsufficientCoins => StatusCode::PAYMENT_REQUIRED,
            PostingBarred => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            RevisionConflict
            | DishHasUnseenRemakes
            | ExportRefunded
            | ExportCompleted
            | ExportMismatch
            | ReceiptForAnotherKitchen
            | PurchasePending => StatusCode::CONFLICT,
            DishDeleted | RemakeDeleted | SnapshotDeleted => StatusCode::GONE,
            PreconditionFailed => StatusCode::PRECONDITION_FAILED,
            RangeNotSatisfiable => StatusCode::RANGE_NOT_SATISFIABLE,
            PayloadTooLarge | MediaQuotaExceeded => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            InvalidValue | DishNotFound | MediaNotFound | InvalidReference | TooManyPins
            | InvalidImage | ProhibitedWord | OwnSnapshot | InvalidReceipt => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            RateLimited | MailLimitReached | DailyPostLimit => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Overloaded | ServerStorageFull | MailUnavailable | AppleUnavailable
            | StoreUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.status_code() == StatusCode::UNAUTHORIZED {
            response.insert_header((WWW_AUTHENTICATE, "Bearer"));
        }
        let mut body = ErrorBody {
            code: self.code,
            message: self.message.clone(),
            word: None,
            retry_at: None,
        };
        match &self.detail {
            Some(ErrorDetail::CurrentDish(dish)) => {
                return response.json(Conflict::new(body, dish));
            }
            Some(ErrorDetail::CurrentRemake(remake)) => {
                return response.json(Conflict::new(body, remake));
            }
            Some(ErrorDetail::Word(word)) => body.word = Some(word.clone()),
            Some(ErrorDetail::RetryAt(retry_at)) => {
                let delay_seconds = retry_at.duration_since(Timestamp::now()).as_secs() + 1;
                response.insert_header((RETRY_AFTER, delay_seconds));
                body.retry_at = Some(retry_at.as_unix_milliseconds());
            }
            None => {}
        }
        response.json(body)
    }
}

pub async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    let route = format!("{} {}", request.method(), request.path());
    Err(ApiError::from_missing("route", route))
}
