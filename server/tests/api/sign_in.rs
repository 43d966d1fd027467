use crate::prelude::*;

async fn verify_token(server: &TestServer, token: &str) -> Reply {
    server
        .client
        .post("/auth/verify", json!({"token": token}))
        .await
}

async fn verify_code(server: &TestServer, email: &str, code: &str) -> Reply {
    server
        .client
        .post(
            "/auth/verify",
            json!({"email": email, "verificationCode": code}),
        )
        .await
}

async fn guess_wrong_codes(server: &TestServer, attempt_count: usize) {
    for _ in 0..attempt_count {
        verify_code(server, EMAIL, "00000000")
            .await
            .assert_error(401, "invalid_credentials");
    }
}

#[actix_web::test]
async fn new_kitchen_has_61_coins_from_one_grant() {
    let (_server, cook) = start_with_cook().await;

    let ledger = cook.get("/coins").await.expect_success();

    let entries = get_items(&ledger, "entries");
    assert_eq!((&ledger["balance"], entries.len()), (&json!(61), 1));
    assert_eq!(
        (&entries[0]["kind"], &entries[0]["delta"]),
        (&json!("grant"), &json!(61))
    );
}

#[actix_web::test]
async fn concurrent_first_sign_ins_create_one_kitchen() {
    let server = TestServer::start();

    let phones = join_all((0..5).map(|_| server.sign_in(EMAIL))).await;

    assert!(
        phones
            .iter()
            .all(|phone| phone.kitchen_id == phones[0].kitchen_id)
    );
    assert_eq!(phones[0].get_balance().await, 61);
}

#[actix_web::test]
async fn address_is_trimmed_and_case_folded() {
    let (server, cook) = start_with_cook().await;

    let mail = server.request_mail("  Cook@Example.COM ").await;

    let kitchen = &verify_token(&server, &mail.token).await.expect_success()["kitchen"];
    assert_eq!(
        (get_text(kitchen, "id"), get_text(kitchen, "email")),
        (cook.kitchen_id, EMAIL.into())
    );
}

#[actix_web::test]
async fn invalid_address_gets_422() {
    let server = TestServer::start();
    let long_address = format!("{}@example.com", "a".repeat(250));
    for email in [
        "",
        "cook",
        "a@b.co\r\nBcc: c@d.co",
        "Cook <a@b.co>",
        "a@b.co, c@d.co",
        &long_address,
    ] {
        let reply = server
            .client
            .post("/auth/magic-link", json!({"email": email}))
            .await;

        reply.assert_error(422, "invalid_value");
    }
}

#[actix_web::test]
async fn link_survives_two_fetches_by_a_mail_scanner() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    for _ in 0..2 {
        server.client.get(&mail.link).await.expect_success();
    }

    assert_eq!(verify_token(&server, &mail.token).await.status, 200);
}

#[actix_web::test]
async fn token_works_once_under_concurrent_requests() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    let replies = join_all((0..5).map(|_| verify_token(&server, &mail.token))).await;

    assert_eq!(
        (count_status(&replies, 200), count_status(&replies, 401)),
        (1, 4)
    );
}

#[actix_web::test]
async fn using_the_code_consumes_the_code_and_the_token() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    verify_code(&server, EMAIL, &mail.verification_code)
        .await
        .expect_success();

    verify_code(&server, EMAIL, &mail.verification_code)
        .await
        .assert_error(401, "invalid_credentials");
    verify_token(&server, &mail.token)
        .await
        .assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn token_and_code_expire_after_15_minutes() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    server.execute_sql("UPDATE sign_in_credentials SET created_at = created_at - 15 * 60 * 1000");

    verify_token(&server, &mail.token)
        .await
        .assert_error(401, "invalid_credentials");
    verify_code(&server, EMAIL, &mail.verification_code)
        .await
        .assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn code_ignores_case_and_separators() {
    let server = TestServer::start();
    let code = server
        .request_mail(EMAIL)
        .await
        .verification_code
        .to_lowercase();

    let reply = verify_code(&server, EMAIL, &format!(" {}-{} ", &code[..4], &code[4..])).await;

    assert_eq!(reply.status, 200);
}

#[actix_web::test]
async fn code_is_refused_for_another_address() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    let reply = verify_code(&server, "other@example.com", &mail.verification_code).await;

    reply.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn code_is_accepted_at_the_fifth_attempt_and_not_the_sixth() {
    let server = TestServer::start();
    for (failure_count, expected_status) in [(4, 200), (5, 401)] {
        let mail = server.request_mail(EMAIL).await;
        guess_wrong_codes(&server, failure_count).await;

        let reply = verify_code(&server, EMAIL, &mail.verification_code).await;

        assert_eq!(reply.status, expected_status);
    }
}

#[actix_web::test]
async fn wrong_codes_do_not_disable_the_link() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    guess_wrong_codes(&server, 6).await;

    assert_eq!(verify_token(&server, &mail.token).await.status, 200);
}

#[actix_web::test]
async fn database_holds_neither_token_nor_code() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;

    let match_count = server.query_sql(&format!(
        "SELECT instr(token_hash, CAST('{}' AS BLOB)) + instr(code_hash, CAST('{}' AS BLOB)) FROM sign_in_credentials",
        mail.token, mail.verification_code
    ));

    assert_eq!(match_count, "0");
}

#[actix_web::test]
async fn address_gets_five_mails_an_hour() {
    let server = TestServer::start();
    let send_link = || {
        server
            .client
            .post("/auth/magic-link", json!({"email": EMAIL}))
    };

    let replies = join_all((0..7).map(|_| send_link())).await;

    assert_eq!(count_status(&replies, 204), 5);
    send_link().await.assert_error(429, "mail_limit_reached");
    server.execute_sql(&format!(
        "UPDATE sign_in_mails SET created_at = created_at - {HOUR_MILLISECONDS}"
    ));
    assert_eq!(send_link().await.status, 204);
}
