use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::columns::string_column;

/// The limit of an SMTP path, from RFC 5321.
const MAX_BYTE_COUNT: usize = 254;

/// A mail address. The server trims it and folds it to lower case.
#[derive(
    Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[serde(try_from = "String")]
pub struct Email(String);

string_column!(Email);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Email {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let address = text.trim().to_lowercase();
        // An address must survive a mail header unchanged, which quoted forms do not.
        let is_valid = address.len() <= MAX_BYTE_COUNT
            && address
                .parse::<lettre::message::Mailbox>()
                .is_ok_and(|mailbox| mailbox.email.to_string() == address)
            && !address.contains(['"', '[']);
        is_valid
            .then_some(Self(address))
            .ok_or("email is not a valid mail address")
    }
}
