//! Finds slurs and obscenities as whole words, with rustrict's list adjusted for food.

use rustrict::{Censor, Type};

/// In rustrict's list, but ordinary in a dish name or a caption. Inflections pass too.
#[rustfmt::skip]
const ALLOWED_WORDS: &[&str] = &[
    "adolf", "bobs", "boned", "bonner", "breast", "cracker", "cummings", "dong", "fetish",
    "flange", "foursome", "fuchs", "ghetto", "ho", "hoe", "homosexual", "kum", "lesbian",
    "muff", "naked", "nga", "niger", "nips", "nude", "phuc", "pp", "pregnant", "prick", "queer",
    "rapee", "scum", "scummy", "secs", "sexy", "sperm", "testicle", "tidies", "vixen", "weenie",
    "xxx",
];

/// Dishes and ingredients that hold a word which is prohibited on its own.
#[rustfmt::skip]
const ALLOWED_PHRASES: &[&[&str]] = &[
    &["better", "than", "sex"], &["broccoli", "rape"], &["cime", "di", "rape"],
    &["cock", "a", "leekie"], &["cock", "crab"], &["cold", "retard"], &["de", "rape"],
    &["faggot", "of"], &["faggots", "and"], &["faggots", "in"], &["faggots", "with"],
    &["food", "porn"], &["fridge", "retard"], &["fromage", "rape"], &["homo", "milk"],
    &["hour", "retard"], &["jap", "chae"], &["jap", "pumpkin"], &["miyeok", "gook"],
    &["overnight", "retard"], &["rape", "al"], &["rape", "blossoms"], &["rape", "greens"],
    &["rape", "oil"], &["rape", "seed"], &["retard", "for"], &["retard", "in"],
    &["retard", "overnight"], &["retard", "the"], &["retarded", "dough"], &["retarded", "for"],
    &["retarded", "in"], &["retarded", "overnight"], &["spotted", "dick"],
    &["spotted", "dicks"],
];

/// Rated too mild by rustrict, or matched by it only in part. Plurals count too.
#[rustfmt::skip]
const ADDED_WORDS: &[&str] = &[
    "bullshit", "chinaman", "chinky", "cocksucker", "dago", "darkie", "gook", "horseshit",
    "injun", "jap", "negroid", "paki", "pikey", "raghead", "shemale", "shite", "shithole",
    "shitshow", "shitting", "shitty", "slutty", "spic", "towelhead", "trannie", "tranny",
    "wetback", "wop",
];

/// Prohibited in any compound, since no ordinary word holds them.
const ROOTS: &[&str] = &["fuck", "nigger", "niggaz"];

const INFLECTIONS: &[&str] = &["", "s", "es", "ed", "er", "ers", "ing", "y"];
const MASK: char = '\u{2588}';

/// Returns the first prohibited word of `text`, as written.
pub fn find_prohibited_word(text: &str) -> Option<String> {
    // These three symbols stand for letters in disguised words.
    let words: Vec<&str> = text
        .split(|character: char| !character.is_alphanumeric() && !"*$@".contains(character))
        .map(|word| word.trim_matches('*'))
        .filter(|word| !word.is_empty())
        .collect();
    let mut remaining_words = words.as_slice();
    while let Some(word) = remaining_words.first() {
        let phrase = ALLOWED_PHRASES
            .iter()
            .find(|phrase| starts_with_phrase(remaining_words, phrase));
        if phrase.is_none() && is_prohibited(&word.to_ascii_lowercase()) {
            return Some((*word).to_owned());
        }
        remaining_words = &remaining_words[phrase.map_or(1, |phrase| phrase.len())..];
    }
    None
}

fn starts_with_phrase(words: &[&str], phrase: &[&str]) -> bool {
    words.len() >= phrase.len()
        && words
            .iter()
            .zip(phrase)
            .all(|(word, expected)| word.eq_ignore_ascii_case(expected))
}

fn is_prohibited(word: &str) -> bool {
    // rustrict reads other scripts and quantities as look-alike letters: "сок" (juice) would match.
    if !word.is_ascii() || word.starts_with(|character: char| character.is_ascii_digit()) {
        return false;
    }
    let word = word.trim_end_matches(|character: char| character.is_ascii_digit());
    let has_root = word.starts_with("cunt") || ROOTS.iter().any(|root| word.contains(root));
    if has_root || ADDED_WORDS.contains(&word.strip_suffix('s').unwrap_or(word)) {
        return true;
    }
    let is_inflection = |suffix: &str| INFLECTIONS.contains(&suffix);
    if ALLOWED_WORDS
        .iter()
        .any(|stem| word.strip_prefix(stem).is_some_and(is_inflection))
    {
        return false;
    }
    let threshold = (Type::PROFANE | Type::OFFENSIVE | Type::SEXUAL) & Type::MODERATE_OR_HIGHER;
    let masked_word = Censor::from_str(word)
        .with_censor_threshold(threshold)
        .with_censor_first_character_threshold(Type::ANY)
        .with_censor_replacement(MASK)
        .censor();
    masked_word.starts_with(MASK) && is_inflection(masked_word.trim_start_matches(MASK))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn passes_food_words() {
        #[rustfmt::skip]
        let texts = [
            "Chicken breast", "Duck breasts", "Pork butt", "Shiitake risotto", "Shitake", "Rump steak",
            "Spotted dick", "Cock-a-leekie", "Cocktail sausages", "Cockles", "Coq au vin", "Jerk chicken",
            "Graham crackers", "Naked cake", "Boned leg of lamb", "Prick the dough, then pricked again",
            "Cumin and kumquat", "Cumberland sausage", "Diced, spicy and spiced", "Extra virgin olive oil",
            "Orecchiette con cime di rape", "Rapeseed oil and grapes", "Negroni", "Kaffir lime leaves",
            "Sauerkraut", "Pho", "Pissaladière", "Pasta puttanesca", "Cassoulet", "Sea bass", "Matzo balls",
            "Skim the scum", "Hoe cakes", "Ho fun", "Dong Po pork", "Japchae", "Shish kebab", "Nigiri",
            "Nigella seeds", "Shito", "Fukujinzuke", "Titanic portion", "Bangers and mash", "Jewish penicillin",
            "Cold retard", "Retard the dough", "Retarded overnight", "Faggots in gravy", "Jap chae", "Carottes rapees",
            "Sear for 30 secs", "Lee Kum Kee sauce", "455 °F for 35m, 8008 g, 54C", "Яблочный сок", "Çok güzel", "Σπανακόπιτα 麻婆豆腐 🍕 🍆",
        ];
        let refused_words: Vec<_> = texts.into_iter().filter_map(find_prohibited_word).collect();
        assert_eq!(refused_words, [""; 0]);
    }

    #[test]
    fn finds_slurs_and_obscenities() {
        #[rustfmt::skip]
        let words = [
            "fuck", "FUCKING", "fucked", "motherfucker", "shit", "Shitty", "bullshit", "sh1t", "f*ck", "fuuuck",
            "cunt", "bitch", "bitches", "asshole", "dick", "cock", "pussy", "whore", "slut", "twat", "wanker",
            "bastard", "nigger", "niggers", "faggot", "retard", "kike", "chink", "spic", "pakis", "tranny", "rape",
            "fuckwit", "cuntface", "shithole", "shit123", "@fuck", "trannies", "wop",
        ];
        let missed_words: Vec<_> = words
            .into_iter()
            .filter(|word| {
                find_prohibited_word(&format!("What a {word}, this pie!")).as_deref() != Some(word)
            })
            .collect();
        assert_eq!(missed_words, [""; 0]);
    }

    #[test]
    fn allows_a_phrase_without_allowing_its_word_elsewhere() {
        assert_eq!(
            find_prohibited_word("Spotted dick for a Dick").as_deref(),
            Some("Dick")
        );
    }
}
