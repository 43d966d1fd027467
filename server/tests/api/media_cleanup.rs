use std::{
    fs::{self, File},
    path::Path,
    time::SystemTime,
};

use twinplate_server::services::media_cleanup::remove_unreferenced_media;

use crate::{media::M4A_VOICE_NOTE, prelude::*};

/// Moves the marks and the files `day_count` days into the past, then runs the job.
async fn run_cleanup_after(server: &TestServer, day_count: u64) {
    let age = std::time::Duration::from_hours(24 * day_count);
    server.execute_sql(&format!(
        "UPDATE media SET unreferenced_since = unreferenced_since - {}",
        age.as_millis()
    ));
    for directory in server.get_media_directory().read_dir().unwrap() {
        for entry in directory.unwrap().path().read_dir().unwrap() {
            File::open(entry.unwrap().path())
                .unwrap()
                .set_modified(SystemTime::now() - age)
                .unwrap();
        }
    }
    remove_unreferenced_media(&server.context).await.unwrap();
}

fn create_file(directory: &Path) {
    fs::create_dir_all(directory).unwrap();
    fs::write(directory.join(generate_id()), "left by a crash").unwrap();
}

#[actix_web::test]
async fn unreferenced_file_is_removed_only_after_the_grace_period() {
    let (server, cook) = start_with_cook().await;
    let path = format!("/media/{}", cook.create_media(&create_jpeg(8, 8)).await);
    run_cleanup_after(&server, 0).await;

    run_cleanup_after(&server, 6).await;
    assert_eq!(cook.get(&path).await.status, 200);

    run_cleanup_after(&server, 8).await;
    assert_eq!(
        (cook.get(&path).await.status, server.count_media_files()),
        (404, 0)
    );
    assert_eq!(
        server.query_sql("SELECT media_byte_count FROM kitchens"),
        "0"
    );
}

#[actix_web::test]
async fn files_that_a_record_names_after_being_marked_are_kept() {
    let (server, cook) = start_with_cook().await;
    let photo = create_jpeg(8, 8);
    let photo_keys = join_all((0..4).map(|_| cook.create_media(&photo))).await;
    let voice_pin = merge(
        create_pin(),
        json!({"voiceRemoteKey": cook.create_media(M4A_VOICE_NOTE).await}),
    );
    run_cleanup_after(&server, 0).await;
    let dish_id = generate_id();
    let covers =
        json!({"coverPhotoRemoteKey": photo_keys[0], "coverThumbnailRemoteKey": photo_keys[1]});
    cook.put_dish(&dish_id, merge(create_dish_body(), covers))
        .await
        .expect_success();
    let remake_media = json!({"thumbnailRemoteKey": photo_keys[3], "pins": [voice_pin]});
    cook.put_remake(
        &generate_id(),
        merge(create_remake_body(&dish_id, &photo_keys[2]), remake_media),
    )
    .await
    .expect_success();

    run_cleanup_after(&server, 8).await;

    assert_eq!(server.count_media_files(), 5);
}

#[actix_web::test]
async fn published_image_outlives_its_upload() {
    let (server, cook) = start_with_cook().await;
    let snapshot = cook.create_snapshot().await;
    run_cleanup_after(&server, 0).await;

    run_cleanup_after(&server, 8).await;

    assert_eq!(server.count_media_files(), 1);
    assert_eq!(cook.get(&get_text(&snapshot, "imageUrl")).await.status, 200);
}

#[actix_web::test]
async fn files_left_by_a_crash_are_removed() {
    let (server, cook) = start_with_cook().await;
    let deleted_cook = server.create_cook().await;
    deleted_cook.delete("/account").await.expect_success();
    for name in ["staging", &cook.kitchen_id, &deleted_cook.kitchen_id] {
        create_file(&server.get_media_directory().join(name));
    }

    run_cleanup_after(&server, 8).await;

    assert_eq!(server.count_media_files(), 0);
}

#[actix_web::test]
async fn directory_of_an_unknown_kitchen_is_kept() {
    let server = TestServer::start();
    create_file(&server.get_media_directory().join(generate_id()));

    run_cleanup_after(&server, 8).await;

    assert_eq!(server.count_media_files(), 1);
}
