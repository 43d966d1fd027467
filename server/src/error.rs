//! The one error type of routes, services and write jobs.

use std::{fmt, io};

use serde::Serialize;
use utoipa::ToSchema;

use crate::models::{dish::Dish, remake::Remake, sync::Revision, time::Timestamp};

pub type ApiResult<T> = Result<T, ApiError>;

/// What went wrong, for the app to translate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    AccountDeleted,
    InvalidCredentials,
    InsufficientCoins,
    PostingBarred,
    NotFound,
    RequestTimeout,
    RevisionConflict,
    DishHasUnseenRemakes,
    ExportRefunded,
    ExportCompleted,
    ExportMismatch,
    ReceiptForAnotherKitchen,
    PurchasePending,
    DishDeleted,
    RemakeDeleted,
    SnapshotDeleted,
    PreconditionFailed,
    RangeNotSatisfiable,
    PayloadTooLarge,
    MediaQuotaExceeded,
    UnsupportedMediaType,
    InvalidValue,
    DishNotFound,
    MediaNotFound,
    InvalidReference,
    TooManyPins,
    InvalidImage,
    ProhibitedWord,
    OwnSnapshot,
    InvalidReceipt,
    RateLimited,
    MailLimitReached,
    DailyPostLimit,
    InternalError,
    Overloaded,
    ServerStorageFull,
    MailUnavailable,
    AppleUnavailable,
    StoreUnavailable,
}

impl ErrorCode {
    pub fn with_message(self, message: impl Into<String>) -> ApiError {
        ApiError {
            code: self,
            message: message.into(),
            detail: None,
        }
    }
}

#[derive(Clone, Debug)]
pub enum ErrorDetail {
    CurrentDish(Box<Dish>),
    CurrentRemake(Box<Remake>),
    Word(String),
    RetryAt(Timestamp),
}

#[derive(Clone, Debug)]
pub struct ApiError {
    pub code: ErrorCode,
    /// Sent to the client, so it never holds an internal cause.
    pub message: String,
    pub detail: Option<ErrorDetail>,
}

impl ApiError {
    pub fn with_detail(mut self, detail: ErrorDetail) -> Self {
        self.detail = Some(detail);
        self
    }

    /// Logs `cause` and returns an error that does not reveal it.
    pub fn from_internal(cause: impl fmt::Display) -> Self {
        tracing::error!("{cause:#}");
        ErrorCode::InternalError.with_message("internal server error")
    }

    pub fn from_missing(resource: &str, id: impl fmt::Display) -> Self {
        ErrorCode::NotFound.with_message(format!("{resource} {id} does not exist"))
    }

    pub fn from_invalid_credential(field: &str) -> Self {
        ErrorCode::InvalidCredentials.with_message(format!("{field} is wrong, used or expired"))
    }

    pub fn from_stale_revision(base_revision: u64, current_revision: Revision) -> Self {
        ErrorCode::RevisionConflict.with_message(format!(
            "baseRevision is {base_revision}; the record is at revision {current_revision}"
        ))
    }

    fn from_full_disk(cause: impl fmt::Display) -> Self {
        tracing::error!("{cause}");
        ErrorCode::ServerStorageFull.with_message("the server has no free disk space")
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:?}: {}", self.code, self.message)
    }
}

impl std::error::Error for ApiError {}

impl From<diesel::result::Error> for ApiError {
    fn from(error: diesel::result::Error) -> Self {
        // Diesel does not expose SQLite's result code; this is the text of SQLITE_FULL.
        if error.to_string() == "database or disk is full" {
            Self::from_full_disk(error)
        } else {
            Self::from_internal(error)
        }
    }
}

impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull | io::ErrorKind::QuotaExceeded => {
                Self::from_full_disk(error)
            }
            _ => Self::from_internal(error),
        }
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::from_internal(error)
    }
}
