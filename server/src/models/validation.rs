use std::ops::RangeInclusive;

use unicode_segmentation::UnicodeSegmentation;

use crate::error::{ApiResult, ErrorCode};

/// Above the longest emoji sequence. A grapheme can hold any number of combining marks.
const MAX_BYTES_PER_GRAPHEME: usize = 64;

/// Absorbs the rounding of the phone's geometry at the ends of a range.
pub const TOLERANCE: f64 = 1e-6;

/// Trims `text` in place and checks its length in graphemes, as the app does.
pub fn normalize_text(
    field: &str,
    text: &mut String,
    length_range: RangeInclusive<usize>,
) -> ApiResult<()> {
    let trimmed = text.trim_matches(is_javascript_whitespace);
    let (min_length, max_length) = length_range.into_inner();
    let max_byte_count = max_length * MAX_BYTES_PER_GRAPHEME;
    if trimmed.len() > max_byte_count {
        return Err(ErrorCode::InvalidValue.with_message(format!(
            "{field} has {} bytes; expected at most {max_byte_count}",
            trimmed.len()
        )));
    }
    let length = trimmed.graphemes(true).count();
    if length < min_length || length > max_length {
        return Err(ErrorCode::InvalidValue.with_message(format!(
            "{field} has {length} graphemes; expected {min_length} to {max_length}"
        )));
    }
    if trimmed.len() != text.len() {
        *text = trimmed.to_owned();
    }
    Ok(())
}

/// The set of `String.prototype.trim`, which differs from Rust's in two code points.
fn is_javascript_whitespace(character: char) -> bool {
    character == '\u{feff}' || (character.is_whitespace() && character != '\u{85}')
}

pub fn check_range(field: &str, value: f64, range: RangeInclusive<f64>) -> ApiResult<()> {
    let (min, max) = range.into_inner();
    if value < min - TOLERANCE || value > max + TOLERANCE {
        return Err(ErrorCode::InvalidValue
            .with_message(format!("{field} is {value:?}; expected {min} to {max}")));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_label(text: &str) -> ApiResult<String> {
        let mut text = text.to_owned();
        normalize_text("label", &mut text, 1..=20).map(|()| text)
    }

    #[test]
    fn counts_an_emoji_sequence_as_one_grapheme() {
        assert!(normalize_label(&format!("{}👩‍🍳", "a".repeat(19))).is_ok());
        assert!(normalize_label(&format!("{}👩‍🍳", "a".repeat(20))).is_err());
    }

    #[test]
    fn counts_a_decomposed_hangul_syllable_as_one_grapheme() {
        assert!(normalize_label(&"\u{1112}\u{1161}\u{11ab}".repeat(20)).is_ok());
    }

    #[test]
    fn trims_the_same_characters_as_javascript() {
        let label = normalize_label("\u{feff}\u{a0} Crisp\u{85}\n").unwrap();
        assert_eq!(label, "Crisp\u{85}");
    }

    #[test]
    fn rejects_one_grapheme_of_unbounded_size() {
        assert!(normalize_label(&format!("a{}", "\u{301}".repeat(1000))).is_err());
    }
}
