use crate::prelude::*;

fn start_with_one_sign_in_a_minute(trusted_proxies: &[&str]) -> TestServer {
    TestServer::start_with(|settings, _| {
        settings.auth_rate_limit_per_minute = 1.try_into().unwrap();
        settings.trusted_proxies = trusted_proxies
            .iter()
            .map(|range| range.parse().unwrap())
            .collect();
    })
}

/// Sends one sign-in request per `X-Forwarded-For` value, and returns the statuses.
async fn send_forwarded(server: &TestServer, header_values: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for value in header_values {
        let request = server
            .client
            .build_request(Method::POST, "/auth/apple/nonce")
            .header("x-forwarded-for", *value);
        statuses.push(Reply::receive(request).await.unwrap().status);
    }
    statuses
}

#[actix_web::test]
async fn limited_request_gets_429_with_retry_after() {
    let server = start_with_one_sign_in_a_minute(&[]);
    server.request_mail(EMAIL).await;

    let reply = server
        .client
        .post("/auth/verify", json!({"token": "x"}))
        .await;

    reply.assert_error(429, "rate_limited");
    let delay_seconds: u64 = reply.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=61).contains(&delay_seconds));
}

#[actix_web::test]
async fn forwarding_header_is_ignored_without_a_trusted_proxy() {
    let server = start_with_one_sign_in_a_minute(&[]);

    assert_eq!(
        send_forwarded(&server, &["192.0.2.1", "192.0.2.2"]).await,
        [200, 429]
    );
}

#[actix_web::test]
async fn only_the_entry_that_a_trusted_proxy_appended_counts() {
    let server = start_with_one_sign_in_a_minute(&["127.0.0.1/32"]);

    let statuses =
        send_forwarded(&server, &["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]).await;

    assert_eq!(statuses, [200, 200, 429]);
}

#[actix_web::test]
async fn addresses_of_one_ipv6_subnet_share_a_limit() {
    let server = start_with_one_sign_in_a_minute(&["127.0.0.1/32"]);

    assert_eq!(
        send_forwarded(&server, &["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]).await,
        [200, 429, 200]
    );
}

#[actix_web::test]
async fn api_limit_is_per_kitchen() {
    let server = TestServer::start_with(|settings, _| {
        settings.api_rate_limit_per_minute = 1.try_into().unwrap()
    });
    server
        .sign_in(EMAIL)
        .await
        .get("/account")
        .await
        .expect_success();

    server
        .sign_in(EMAIL)
        .await
        .get("/account")
        .await
        .assert_error(429, "rate_limited");
    assert_eq!(server.create_cook().await.get("/account").await.status, 200);
}
