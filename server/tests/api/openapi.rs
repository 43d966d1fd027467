use twinplate_server::routes::create_openapi;

#[test]
fn committed_description_matches_the_routes() {
    let generated_json = create_openapi().to_pretty_json().unwrap();
    assert!(
        include_str!("../../openapi.json").trim_end() == generated_json,
        "openapi.json is stale; in server/, run `cargo run -- openapi > openapi.json`"
    );
}
