//! Conversions between models and SQLite `TEXT` columns.

/// Implements Diesel's conversions for `$type`, from a formatting and a parsing function.
/// The type also derives `AsExpression` and `FromSqlRow`.
macro_rules! text_column {
    ($type:ty, $format:expr, $parse:expr) => {
        const _: () = {
            use diesel::{
                deserialize::{self, FromSql},
                serialize::{self, IsNull, Output, ToSql},
                sql_types::Text,
                sqlite::{Sqlite, SqliteValue},
            };

            impl ToSql<Text, Sqlite> for $type {
                fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
                    let format: fn(&Self) -> serde_json::Result<String> = $format;
                    output.set_value(format(self)?);
                    Ok(IsNull::No)
                }
            }

            impl FromSql<Text, Sqlite> for $type {
                fn from_sql(mut value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
                    let parse: fn(&str) -> serde_json::Result<Self> = $parse;
                    Ok(parse(value.read_text())?)
                }
            }
        };
    };
}

/// Stores a value that serialises to a JSON string, such as an id or an enum, as that string.
macro_rules! string_column {
    ($type:ty) => {
        $crate::models::columns::text_column!(
            $type,
            |value| serde_json::from_value(serde_json::to_value(value)?),
            |text| serde::Deserialize::deserialize(serde::de::value::StrDeserializer::new(text))
        );
    };
}

/// Stores a structured value as a JSON document.
macro_rules! json_column {
    ($type:ty) => {
        $crate::models::columns::text_column!($type, serde_json::to_string, |text| {
            serde_json::from_str(text)
        });
    };
}

pub(super) use {json_column, string_column, text_column};
