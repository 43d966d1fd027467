use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An opaque position in a list that is ordered newest first.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^[0-9]{1,18}$")]
pub struct Cursor(pub i64);

impl Cursor {
    /// Precedes the newest row.
    pub const START: Self = Self(i64::MAX);
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.parse() {
            Ok(sequence @ 0..) => Ok(Self(sequence)),
            _ if text.is_empty() => Ok(Self::START),
            _ => Err("cursor is not the nextCursor of an earlier page"),
        }
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        cursor.0.to_string()
    }
}

/// Splits `(sequence, item)` rows, queried with a limit of `page_size + 1`, into a page and the
/// cursor of the next.
pub fn split_page<T>(mut rows: Vec<(i64, T)>, page_size: usize) -> (Vec<T>, Option<Cursor>) {
    let has_more = rows.len() > page_size;
    rows.truncate(page_size);
    let next_cursor = rows.last().filter(|_| has_more).map(|row| Cursor(row.0));
    (rows.into_iter().map(|row| row.1).collect(), next_cursor)
}
