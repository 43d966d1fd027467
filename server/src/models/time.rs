use std::{
    ops::{Add, Sub},
    time::Duration,
};

use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, Utc};
use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    serialize::{self, Output, ToSql},
    sql_types::{BigInt, Text},
    sqlite::{Sqlite, SqliteValue},
};
use serde::{Deserialize, Deserializer, Serialize, Serializer, de, ser};
use utoipa::ToSchema;

use super::columns::string_column;

/// An instant in RFC 3339, kept to the millisecond.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, AsExpression, FromSqlRow, ToSchema,
)]
#[diesel(sql_type = BigInt)]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(i64);

impl Timestamp {
    pub fn now() -> Self {
        Self(Utc::now().timestamp_millis())
    }

    pub fn as_unix_milliseconds(self) -> i64 {
        self.0
    }

    /// Zero when `earlier` is the later of the two.
    pub fn duration_since(self, earlier: Self) -> Duration {
        Duration::from_millis(u64::try_from(self.0 - earlier.0).unwrap_or(0))
    }
}

impl Add<Duration> for Timestamp {
    type Output = Self;

    fn add(self, duration: Duration) -> Self {
        Self(self.0 + duration.as_millis() as i64)
    }
}

impl Sub<Duration> for Timestamp {
    type Output = Self;

    fn sub(self, duration: Duration) -> Self {
        Self(self.0 - duration.as_millis() as i64)
    }
}

impl Serialize for Timestamp {
    /// JSON gets the format of JavaScript's `toISOString`, so a phone reads back the text that it
    /// sent. A binary format gets Unix milliseconds.
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        if !serializer.is_human_readable() {
            return serializer.serialize_i64(self.0);
        }
        let instant = DateTime::from_timestamp_millis(self.0)
            .ok_or_else(|| ser::Error::custom(format!("timestamp {} is out of range", self.0)))?;
        serializer.serialize_str(&instant.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        if !deserializer.is_human_readable() {
            return i64::deserialize(deserializer).map(Self);
        }
        let text = String::deserialize(deserializer)?;
        DateTime::parse_from_rfc3339(&text)
            .ok()
            .map(|instant| Self(instant.timestamp_millis()))
            .filter(|timestamp| {
                DateTime::from_timestamp_millis(timestamp.0)
                    .is_some_and(|instant| (1..=9999).contains(&instant.year()))
            })
            .ok_or_else(|| de::Error::custom("expected an RFC 3339 instant in years 1 to 9999"))
    }
}

impl ToSql<BigInt, Sqlite> for Timestamp {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
        ToSql::<BigInt, Sqlite>::to_sql(&self.0, output)
    }
}

impl FromSql<BigInt, Sqlite> for Timestamp {
    fn from_sql(mut value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
        Ok(Self(value.read_long()))
    }
}

/// A calendar date, `YYYY-MM-DD`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Date)]
pub struct CalendarDate(String);

string_column!(CalendarDate);

impl TryFrom<String> for CalendarDate {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        // The parser alone also accepts unpadded fields and signed years.
        let is_canonical = text
            .parse::<NaiveDate>()
            .is_ok_and(|date| (1..=9999).contains(&date.year()) && date.to_string() == text);
        is_canonical
            .then_some(Self(text))
            .ok_or("expected a calendar date as YYYY-MM-DD")
    }
}
