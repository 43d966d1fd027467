use crate::prelude::*;

async fn get_html(server: &TestServer, path: &str) -> String {
    let reply = server.client.get(path).await;
    assert_eq!(reply.headers["content-type"], "text/html; charset=utf-8");
    String::from_utf8(reply.bytes).unwrap()
}

#[actix_web::test]
async fn sign_in_page_links_to_the_app() {
    let server = TestServer::start();

    assert!(
        get_html(&server, "/auth/link")
            .await
            .contains(r#"href="twinplate://sign-in""#)
    );
}

#[actix_web::test]
async fn legal_pages_have_their_title_and_no_placeholder() {
    let server = TestServer::start();
    for name in ["terms", "privacy", "plaza-rules"] {
        let source =
            std::fs::read(format!("{}/legal/{name}.json", env!("CARGO_MANIFEST_DIR"))).unwrap();
        let title = get_text(&serde_json::from_slice(&source).unwrap(), "title");

        let html = get_html(&server, &format!("/legal/{name}")).await;

        assert!(
            html.contains(&format!("<h1>{title}</h1>")) && !html.contains("{{"),
            "{html}"
        );
    }
}

#[actix_web::test]
async fn unknown_legal_page_gets_404() {
    let server = TestServer::start();

    server
        .client
        .get("/legal/cookies")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn operator_name_is_escaped() {
    let server = TestServer::start_with(|settings, _| {
        settings.operator_name = "Salt & <b>Pepper</b>".into()
    });

    let html = get_html(&server, "/legal/privacy").await;

    assert!(html.contains("Salt &amp; &lt;b&gt;Pepper") && !html.contains("<b>"));
}

#[actix_web::test]
async fn deletion_page_gives_the_contact_address() {
    let server = TestServer::start();

    assert!(
        get_html(&server, "/legal/delete-account")
            .await
            .contains("mailto:hello@twinplate.example")
    );
}
