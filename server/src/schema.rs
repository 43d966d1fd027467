//! The tables of `migrations/`, for Diesel's query builder.

diesel::table! {
    apple_accounts (subject) {
        subject -> Text,
        kitchen_id -> Text,
        refresh_token -> Text,
    }
}

diesel::table! {
    apple_nonces (nonce_hash) {
        nonce_hash -> Binary,
        created_at -> BigInt,
    }
}

diesel::table! {
    apple_revocations (refresh_token) {
        refresh_token -> Text,
    }
}

diesel::table! {
    blocks (kitchen_id, blocked_kitchen_id) {
        kitchen_id -> Text,
        blocked_kitchen_id -> Text,
    }
}

diesel::table! {
    coin_entries (sequence) {
        sequence -> BigInt,
        id -> Text,
        kitchen_id -> Text,
        delta -> BigInt,
        kind -> Text,
        export_type -> Nullable<Text>,
        source_id -> Nullable<Text>,
        product_id -> Nullable<Text>,
        created_at -> BigInt,
    }
}

diesel::table! {
    deleted_kitchens (id) {
        id -> Text,
    }
}

diesel::table! {
    dishes (id) {
        id -> Text,
        kitchen_id -> Text,
        revision -> BigInt,
        name -> Text,
        cover_photo_remote_key -> Nullable<Text>,
        cover_thumbnail_remote_key -> Nullable<Text>,
        reference_remake_id -> Nullable<Text>,
        best_remake_id -> Nullable<Text>,
        created_at -> BigInt,
        updated_at -> BigInt,
    }
}

diesel::table! {
    exports (kitchen_id, id) {
        kitchen_id -> Text,
        id -> Text,
        status -> Text,
        export_type -> Nullable<Text>,
        source_id -> Nullable<Text>,
        coin_entry_id -> Nullable<Text>,
        created_at -> BigInt,
    }
}

diesel::table! {
    kitchens (id) {
        id -> Text,
        email -> Nullable<Text>,
        coins -> BigInt,
        tracking_consent -> Text,
        revision -> BigInt,
        media_byte_count -> BigInt,
        is_barred_from_posting -> Bool,
        created_at -> BigInt,
        restored_revision -> BigInt,
    }
}

diesel::table! {
    media (key) {
        key -> Text,
        kitchen_id -> Text,
        kind -> Text,
        byte_count -> BigInt,
        unreferenced_since -> Nullable<BigInt>,
    }
}

diesel::table! {
    purchases (store, transaction_id) {
        store -> Text,
        transaction_id -> Text,
        kitchen_id -> Nullable<Text>,
        product_id -> Text,
        credited_coin_count -> BigInt,
        resulting_balance -> BigInt,
        is_sandbox -> Bool,
        needs_consumption -> Bool,
        created_at -> BigInt,
    }
}

diesel::table! {
    recent_posts (kitchen_id, snapshot_id) {
        kitchen_id -> Text,
        snapshot_id -> Text,
        created_at -> BigInt,
    }
}

diesel::table! {
    remakes (id) {
        id -> Text,
        kitchen_id -> Text,
        revision -> BigInt,
        added_revision -> BigInt,
        added_by_session_id -> Text,
        dish_id -> Text,
        cooked_on -> Text,
        photo_remote_key -> Text,
        thumbnail_remote_key -> Nullable<Text>,
        photo_width -> Integer,
        photo_height -> Integer,
        pantry_note -> Text,
        method_note -> Text,
        vs_last_note -> Text,
        reference_remake_id -> Nullable<Text>,
        crop -> Text,
        alignment -> Text,
        quality_ratings -> Nullable<Text>,
        pins -> Binary,
        created_at -> BigInt,
        updated_at -> BigInt,
    }
}

diesel::table! {
    reports (reporter_kitchen_id, snapshot_id) {
        reporter_kitchen_id -> Text,
        snapshot_id -> Text,
        reason -> Text,
        is_dismissed -> Bool,
        created_at -> BigInt,
    }
}

diesel::table! {
    sessions (id) {
        id -> Text,
        kitchen_id -> Text,
        last_used_at -> BigInt,
    }
}

diesel::table! {
    sign_in_credentials (token_hash) {
        token_hash -> Binary,
        email -> Text,
        code_hash -> Binary,
        failed_attempt_count -> Integer,
        created_at -> BigInt,
    }
}

diesel::table! {
    sign_in_mails (token_hash) {
        token_hash -> Binary,
        email -> Text,
        created_at -> BigInt,
    }
}

diesel::table! {
    snapshots (sequence) {
        sequence -> BigInt,
        id -> Text,
        kitchen_id -> Text,
        remake_id -> Text,
        dish_name -> Text,
        caption -> Text,
        image_key -> Text,
        status -> Text,
        created_at -> BigInt,
    }
}

diesel::table! {
    sync_state (id) {
        id -> Integer,
        epoch -> Text,
        initial_revision -> BigInt,
    }
}

diesel::table! {
    tombstones (kitchen_id, kind, record_id) {
        kitchen_id -> Text,
        kind -> Text,
        record_id -> Text,
        revision -> BigInt,
    }
}

diesel::allow_tables_to_appear_in_same_query!(blocks, reports, snapshots);
