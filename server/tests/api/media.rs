use crate::prelude::*;

pub const M4A_VOICE_NOTE: &[u8] = b"\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom";
const MEBIBYTE: usize = 1024 * 1024;

/// A small JPEG whose frame header declares other dimensions.
fn create_jpeg_declaring(width: u16, height: u16) -> Vec<u8> {
    let mut jpeg = create_jpeg(8, 8);
    let frame_index = jpeg
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    jpeg[frame_index + 5..][..4]
        .copy_from_slice([height.to_be_bytes(), width.to_be_bytes()].as_flattened());
    jpeg
}

#[actix_web::test]
async fn owner_downloads_the_uploaded_bytes_with_private_caching() {
    let (_server, cook) = start_with_cook().await;
    let photo = pad_file(create_jpeg(64, 48), 300_000);
    let media = cook.upload(&photo).await.expect_success();

    let reply = cook.get(&get_text(&media, "url")).await;

    assert!(reply.bytes == photo);
    assert_eq!(
        reply.headers["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

#[actix_web::test]
async fn content_decides_the_type() {
    let (_server, cook) = start_with_cook().await;
    let files: [(&[u8], _); 4] = [
        (&create_jpeg(8, 8), "image/jpeg"),
        (M4A_VOICE_NOTE, "audio/mp4"),
        (b"\0\0\0\x18ftypmp42\0\0\0\0isommp42", "audio/mp4"),
        (b"\x1a\x45\xdf\xa3\x9f\x42\x82\x84webm", "audio/webm"),
    ];
    for (file, expected_type) in files {
        let reply = cook
            .get(&format!("/media/{}", cook.create_media(file).await))
            .await;

        assert_eq!(reply.headers["content-type"], expected_type);
    }
}

#[actix_web::test]
async fn range_request_gets_206() {
    let (_server, cook) = start_with_cook().await;
    let path = format!("/media/{}", cook.create_media(M4A_VOICE_NOTE).await);

    let reply = Reply::receive(
        cook.build_request(Method::GET, &path)
            .header("range", "bytes=4-7"),
    )
    .await
    .unwrap();

    assert_eq!(
        (reply.status, reply.bytes.as_slice()),
        (206, b"ftyp".as_slice())
    );
}

#[actix_web::test]
async fn range_outside_the_file_gets_a_coded_416() {
    let (_server, cook) = start_with_cook().await;
    let path = format!("/media/{}", cook.create_media(M4A_VOICE_NOTE).await);
    let request = cook
        .build_request(Method::GET, &path)
        .header("range", "bytes=9999999-");

    let reply = Reply::receive(request).await.unwrap();

    reply.assert_error(416, "range_not_satisfiable");
}

#[actix_web::test]
async fn other_content_gets_415_and_is_not_kept() {
    let (server, cook) = start_with_cook().await;
    let files: [&[u8]; 5] = [
        b"",
        b"<html><script>alert(1)</script>",
        b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR",
        b"\0\0\0\x18ftypheic\0\0\0\0mif1heic",
        b"\xff\xd8\xff is only the signature of a JPEG",
    ];
    for file in files {
        cook.upload(file)
            .await
            .assert_error(415, "unsupported_media_type");
    }
    assert_eq!(server.count_media_files(), 0);
}

#[actix_web::test]
async fn file_one_byte_over_its_limit_gets_413() {
    let (server, cook) = start_with_cook().await;
    for (file, limit) in [
        (create_jpeg(8, 8), 15 * MEBIBYTE),
        (M4A_VOICE_NOTE.to_vec(), 2 * MEBIBYTE),
    ] {
        cook.upload(&pad_file(file.clone(), limit))
            .await
            .expect_success();

        cook.upload(&pad_file(file, limit + 1))
            .await
            .assert_error(413, "payload_too_large");
    }
    assert_eq!(server.count_media_files(), 2);
}

#[actix_web::test]
async fn jpeg_that_declares_over_64_megapixels_gets_413() {
    let (_server, cook) = start_with_cook().await;
    cook.upload(&create_jpeg_declaring(8000, 8000))
        .await
        .expect_success();

    for (width, height) in [(8001, 8000), (65_500, 65_500)] {
        cook.upload(&create_jpeg_declaring(width, height))
            .await
            .assert_error(413, "payload_too_large");
    }
}

#[actix_web::test]
async fn quota_holds_under_concurrent_uploads() {
    let server = TestServer::start_with(|settings, _| settings.media_quota_bytes = 3000);
    let cook = server.create_cook().await;
    let photo = pad_file(create_jpeg(8, 8), 1000);

    let replies = join_all((0..8).map(|_| cook.upload(&photo))).await;

    assert_eq!(
        (count_status(&replies, 200), server.count_media_files()),
        (3, 3)
    );
    cook.upload(&photo)
        .await
        .assert_error(413, "media_quota_exceeded");
}

#[actix_web::test]
async fn request_that_is_not_a_form_with_a_file_field_gets_400() {
    let (_server, cook) = start_with_cook().await;
    let other_field = cook
        .build_upload(&[])
        .body(format!("--{BOUNDARY}\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\nx\r\n--{BOUNDARY}--\r\n"));

    Reply::receive(other_field)
        .await
        .unwrap()
        .assert_error(400, "malformed_request");
    cook.post("/media", json!({"file": "x"}))
        .await
        .assert_error(400, "malformed_request");
}
