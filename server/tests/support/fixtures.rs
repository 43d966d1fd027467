use std::sync::LazyLock;

use image::{ExtendedColorType, codecs::jpeg::JpegEncoder};
use serde_json::{Value, json};

pub const INSTANT: &str = "2027-01-04T18:30:00.250Z";

pub static COMPOSITE: LazyLock<Vec<u8>> = LazyLock::new(|| create_jpeg(1080, 1080));

pub fn generate_id() -> String {
    uuid::Uuid::new_v4().to_string()
}

/// Returns `object` with the top-level fields of `changes`.
pub fn merge(mut object: Value, changes: Value) -> Value {
    for (field, value) in changes.as_object().unwrap() {
        object[field] = value.clone();
    }
    object
}

pub fn create_dish_body() -> Value {
    json!({"baseRevision": 0, "name": "Charred leeks", "createdAt": INSTANT, "updatedAt": INSTANT})
}

pub fn create_pin() -> Value {
    json!({
        "id": generate_id(), "label": "Crisp", "x": 0.25, "y": 0.75,
        "note": "Two more minutes under the grill", "voiceRemoteKey": null, "createdAt": INSTANT,
    })
}

pub fn create_remake_body(dish_id: &str, photo_key: &str) -> Value {
    json!({
        "baseRevision": 0, "dishId": dish_id, "cookedOn": "2027-01-04",
        "photoRemoteKey": photo_key, "photoWidth": 1920, "photoHeight": 2560,
        "pantryNote": "Leeks, brown butter, hazelnuts", "methodNote": "Grill at 250 °C for 12 minutes",
        "vsLastNote": "Hotter and shorter",
        "crop": {"x": 0.1, "y": 0.2, "w": 0.8, "h": 0.8},
        "alignment": {"offsetX": 0.0, "offsetY": 0.0, "scale": 1.0, "rotationRadians": 0.0},
        "pins": [], "createdAt": INSTANT, "updatedAt": INSTANT,
    })
}

pub fn create_snapshot_body(image_key: &str) -> Value {
    json!({
        "id": generate_id(), "remakeId": generate_id(), "dishName": "Margherita",
        "caption": "Longer cold proof, hotter steel, less sauce.", "imageKey": image_key,
    })
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let pixels = [200, 90, 40].repeat((width * height) as usize);
    let mut bytes = Vec::new();
    JpegEncoder::new(&mut bytes)
        .encode(&pixels, width, height, ExtendedColorType::Rgb8)
        .unwrap();
    bytes
}

/// Appends zeros, which decoders ignore after the end of an image.
pub fn pad_file(mut file: Vec<u8>, byte_count: usize) -> Vec<u8> {
    file.resize(byte_count, 0);
    file
}
