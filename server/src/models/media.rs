use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{columns::string_column, ids::MediaKey};

const MEBIBYTE: usize = 1024 * 1024;
pub const MAX_PHOTO_BYTE_COUNT: usize = 15 * MEBIBYTE;
const MAX_VOICE_BYTE_COUNT: usize = 2 * MEBIBYTE;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum MediaKind {
    Photo,
    M4aVoiceNote,
    WebmVoiceNote,
    /// The server's re-encoded copy of a composite; it is deleted with its post.
    SnapshotImage,
}

string_column!(MediaKind);

impl MediaKind {
    pub const VOICE_NOTES: &[Self] = &[Self::M4aVoiceNote, Self::WebmVoiceNote];
    /// The number of leading bytes that `detect` needs.
    pub const SIGNATURE_BYTE_COUNT: usize = 12;

    pub fn detect(leading_bytes: &[u8]) -> Option<Self> {
        match leading_bytes {
            [0xFF, 0xD8, 0xFF, ..] => Some(Self::Photo),
            [0x1A, 0x45, 0xDF, 0xA3, ..] => Some(Self::WebmVoiceNote),
            // iOS writes the brand `M4A `, and Android a general MP4 brand. HEIC shares the container.
            [_, _, _, _, b'f', b't', b'y', b'p', brand @ ..] => {
                [b"M4A ", b"mp41", b"mp42", b"isom"]
                    .iter()
                    .any(|audio_brand| brand.starts_with(*audio_brand))
                    .then_some(Self::M4aVoiceNote)
            }
            _ => None,
        }
    }

    pub fn get_content_type(self) -> &'static str {
        match self {
            Self::Photo | Self::SnapshotImage => "image/jpeg",
            Self::M4aVoiceNote => "audio/mp4",
            Self::WebmVoiceNote => "audio/webm",
        }
    }

    pub fn get_max_byte_count(self) -> usize {
        match self {
            Self::Photo | Self::SnapshotImage => MAX_PHOTO_BYTE_COUNT,
            Self::M4aVoiceNote | Self::WebmVoiceNote => MAX_VOICE_BYTE_COUNT,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct UploadedMedia {
    pub key: MediaKey,
    /// Needs the bearer header.
    pub url: String,
}
