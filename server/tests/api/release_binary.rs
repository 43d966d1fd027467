use std::process::Stdio;

use crate::{prelude::*, support::server_process::ServerProcess};

/// Asserts that the server exits when `name` is `value`, and returns its error output.
fn get_startup_error(name: &'static str, value: &str) -> String {
    let mut server = ServerProcess::new();
    server.variables.insert(name, value.into());
    assert!(
        !server.try_start(Stdio::piped()),
        "the server started with {name}={value}"
    );
    let output = server.child.take().unwrap().wait_with_output().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

async fn start_with_variables(variables: &[(&'static str, &str)]) -> (ServerProcess, Client) {
    let mut server = ServerProcess::new();
    server.variables.extend(
        variables
            .iter()
            .map(|(name, value)| (*name, (*value).to_owned())),
    );
    server.start();
    let cook = server.sign_in(EMAIL).await;
    (server, cook)
}

#[test]
fn missing_variable_is_named() {
    for name in [
        "DATABASE_URL",
        "MEDIA_DIRECTORY",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
    ] {
        assert!(get_startup_error(name, "").contains(&format!("{name} is not set")));
    }
}

#[test]
fn weak_or_invalid_variable_is_named() {
    for (name, value) in [
        ("SESSION_SECRET", "only-thirty-one-bytes-of-secret"),
        ("SMTP_URL", "smtp://mail.twinplate.example"),
        (
            "SMTP_URL",
            "smtp://mail.twinplate.example?tls=opportunistic",
        ),
        ("PUBLIC_URL", "http://twinplate.example"),
        ("DATABASE_URL", ":memory:"),
        ("MAIL_FROM", "Twinplate"),
        ("BIND_ADDRESS", "8080"),
        ("API_RATE_LIMIT_PER_MINUTE", "0"),
        ("TRUSTED_PROXIES", "everyone"),
    ] {
        let error = get_startup_error(name, value);

        assert!(error.contains(name), "{error}");
    }
}

#[test]
fn error_does_not_quote_a_secret() {
    for (name, value) in [
        ("SESSION_SECRET", "hunter2"),
        ("SMTP_URL", "smtps://user:hunter2@localhost?pool=1"),
    ] {
        assert!(!get_startup_error(name, value).contains("hunter2"));
    }
}

#[test]
fn partial_credentials_name_the_missing_variable() {
    assert!(get_startup_error("APPLE_TEAM_ID", "TEAM").contains("APPLE_BUNDLE_ID"));
    assert!(
        get_startup_error("GOOGLE_PLAY_PACKAGE_NAME", "example.twinplate")
            .contains("GOOGLE_SERVICE_ACCOUNT_PATH")
    );
}

#[actix_web::test]
async fn sign_in_mail_is_delivered_over_smtp() {
    let (server, _) = start_with_variables(&[]).await;

    let message = server.smtp_sink.get_latest_message();

    for expected_text in [
        "From: Twinplate <hello@twinplate.example>",
        "To: cook@example.com",
        "Subject: Sign in to Twinplate",
        "\nhttps://twinplate.example/auth/link#token=",
    ] {
        assert!(message.contains(expected_text), "{message}");
    }
}

#[actix_web::test]
async fn services_without_credentials_answer_503() {
    let (_server, cook) = start_with_variables(&[]).await;
    let apple_body = json!({"identityToken": "fake-apple:a:a@example.com:n", "authorizationCode": "c", "nonce": "n"});

    cook.post("/auth/apple", apple_body)
        .await
        .assert_error(503, "apple_unavailable");
    for store in ["appStore", "playStore"] {
        cook.verify_receipt(store, &cook.create_fake_receipt("1"))
            .await
            .assert_error(503, "store_unavailable");
    }
}

#[actix_web::test]
async fn configured_store_refuses_a_stand_in_receipt() {
    let (_server, cook) = start_with_variables(&[
        ("APPLE_BUNDLE_ID", "example.twinplate"),
        ("APP_STORE_APP_ID", "1"),
    ])
    .await;

    cook.verify_receipt("appStore", &cook.create_fake_receipt("1"))
        .await
        .assert_error(422, "invalid_receipt");
}

#[actix_web::test]
async fn dev_routes_are_absent() {
    let (_server, cook) = start_with_variables(&[]).await;

    cook.get("/dev/fault").await.assert_error(404, "not_found");
    cook.post("/dev/sign-in-token", json!({"email": EMAIL}))
        .await
        .assert_error(404, "not_found");
}
