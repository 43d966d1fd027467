use crate::{
    prelude::*,
    support::{durability::assert_backup_under_writes_restores, server_process::ServerProcess},
};

async fn start_process_with_dish() -> (ServerProcess, Client, String) {
    let mut server = ServerProcess::new();
    server.start();
    let cook = server.sign_in(EMAIL).await;
    let dish_id = cook.create_dish().await;
    (server, cook, dish_id)
}

#[actix_web::test]
async fn backup_taken_during_writes_restores_whole() {
    assert_backup_under_writes_restores(100).await;
}

#[actix_web::test]
async fn restore_changes_the_epoch_and_reports_the_restored_revision() {
    let (mut server, mut cook, _) = start_process_with_dish().await;
    let backup_directory = server.create_backup();
    cook.create_dish().await;
    let page_before = cook.pull_all().await;

    server.restore(&backup_directory);

    server.reconnect(&mut cook);
    let page = cook.pull_all().await;
    assert_ne!(page["syncEpoch"], page_before["syncEpoch"]);
    assert_eq!(
        (&page["restoredRevision"], get_items(&page, "dishes").len()),
        (&json!(1), 1)
    );
}

#[actix_web::test]
async fn revision_lost_by_a_restore_cannot_overwrite_a_later_edit() {
    let (mut server, mut cook, id) = start_process_with_dish().await;
    let backup_directory = server.create_backup();
    let create_edit =
        |base_revision: &Value| merge(create_dish_body(), json!({"baseRevision": base_revision}));
    let lost_dish = cook
        .put_dish(&id, create_edit(&json!(1)))
        .await
        .expect_success();
    server.restore(&backup_directory);
    server.reconnect(&mut cook);
    cook.put_dish(&id, create_edit(&json!(1)))
        .await
        .expect_success();

    let reply = cook
        .put_dish(&id, create_edit(&lost_dish["revision"]))
        .await;

    reply.assert_error(409, "revision_conflict");
}

#[actix_web::test]
async fn kitchen_lost_by_a_restore_gets_its_id_back() {
    let (mut server, _, _) = start_process_with_dish().await;
    let backup_directory = server.create_backup();
    let mut newcomer = server.sign_in("newcomer@example.com").await;

    server.restore(&backup_directory);

    server.reconnect(&mut newcomer);
    newcomer
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(
        server.sign_in("newcomer@example.com").await.kitchen_id,
        newcomer.kitchen_id
    );
}

#[actix_web::test]
async fn restore_is_refused_while_the_server_runs() {
    let (server, _, _) = start_process_with_dish().await;

    let output = server.run_subcommand("restore", &server.create_backup());

    assert!(String::from_utf8_lossy(&output.stderr).contains("in use by a running server"));
}

#[actix_web::test]
async fn backup_does_not_overwrite_another() {
    let (server, _, _) = start_process_with_dish().await;

    let output = server.run_subcommand("backup", &server.create_backup());

    assert!(String::from_utf8_lossy(&output.stderr).contains("already holds a backup"));
}

#[actix_web::test]
async fn corrupt_backup_leaves_the_data_in_place() {
    let (mut server, mut cook, _) = start_process_with_dish().await;
    let backup_directory = server.create_backup();
    server.kill();
    let backup_path = backup_directory.join("twinplate.sqlite");
    let backup_bytes = std::fs::read(&backup_path).unwrap();

    for damaged_bytes in [
        &backup_bytes[..backup_bytes.len() / 2],
        b"not a database",
        b"",
    ] {
        std::fs::write(&backup_path, damaged_bytes).unwrap();
        assert!(
            !server
                .run_subcommand("restore", &backup_directory)
                .status
                .success()
        );
    }

    server.start();
    server.reconnect(&mut cook);
    assert_eq!(cook.pull_all().await["revision"], 1);
}

#[actix_web::test]
async fn second_restore_keeps_the_first_restored_revision() {
    let (mut server, mut cook, _) = start_process_with_dish().await;

    for _ in 0..2 {
        let backup_directory = server.create_backup();
        server.restore(&backup_directory);
        std::fs::remove_dir_all(backup_directory).unwrap();
    }

    server.reconnect(&mut cook);
    assert_eq!(cook.pull_all().await["restoredRevision"], 1);
}
