use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::{Value, json};

use super::fixtures::{create_dish_body, create_jpeg, create_remake_body, generate_id};

pub const BOUNDARY: &str = "twinplate-test-boundary";

#[derive(Debug)]
pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null when the reply is not JSON.
    pub body: Value,
}

impl Reply {
    pub async fn receive(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await?.to_vec();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Ok(Self {
            status,
            headers,
            bytes,
            body,
        })
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "{} {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.body
        );
        assert!(self.body["message"].is_string());
    }
}

/// One phone: an HTTP client with an optional session.
#[derive(Clone)]
pub struct Client {
    http_client: reqwest::Client,
    pub base_url: String,
    pub session_token: Option<String>,
    pub kitchen_id: String,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        Self {
            // An empty root store skips loading the system's certificates.
            http_client: reqwest::Client::builder()
                .no_proxy()
                .tls_certs_only([])
                .build()
                .unwrap(),
            base_url: base_url.to_owned(),
            session_token: None,
            kitchen_id: String::new(),
        }
    }

    /// Takes the reply of a sign-in route.
    pub fn with_session(mut self, sign_in: &Value) -> Self {
        self.session_token = Some(get_text(sign_in, "sessionToken"));
        self.kitchen_id = get_text(&sign_in["kitchen"], "id");
        self
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let path = path.trim_start_matches(&self.base_url);
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.session_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub fn build_upload(&self, file: &[u8]) -> RequestBuilder {
        let header = format!(
            "--{BOUNDARY}\r\nContent-Disposition: form-data; name=\"file\"; filename=\"photo.jpg\"\r\n\
             Content-Type: image/jpeg\r\n\r\n"
        );
        let trailer = format!("\r\n--{BOUNDARY}--\r\n");
        self.build_request(Method::POST, "/media")
            .header(
                "content-type",
                format!("multipart/form-data; boundary={BOUNDARY}"),
            )
            .body([header.as_bytes(), file, trailer.as_bytes()].concat())
    }

    pub async fn get(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::GET, path))
            .await
            .unwrap()
    }

    pub async fn delete(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::DELETE, path))
            .await
            .unwrap()
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> Reply {
        Reply::receive(self.build_request(method, path).json(&body))
            .await
            .unwrap()
    }

    pub async fn post(&self, path: &str, body: Value) -> Reply {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put_dish(&self, id: &str, body: Value) -> Reply {
        self.send_json(Method::PUT, &format!("/dishes/{id}"), body)
            .await
    }

    pub async fn put_remake(&self, id: &str, body: Value) -> Reply {
        self.send_json(Method::PUT, &format!("/remakes/{id}"), body)
            .await
    }

    pub async fn upload(&self, file: &[u8]) -> Reply {
        Reply::receive(self.build_upload(file)).await.unwrap()
    }

    /// Returns the media key.
    pub async fn create_media(&self, file: &[u8]) -> String {
        get_text(&self.upload(file).await.expect_success(), "key")
    }

    /// Returns the dish's id.
    pub async fn create_dish(&self) -> String {
        let id = generate_id();
        self.put_dish(&id, create_dish_body())
            .await
            .expect_success();
        id
    }

    /// Uploads a photo and returns a valid body for a remake of the dish.
    pub async fn prepare_remake(&self, dish_id: &str) -> Value {
        create_remake_body(dish_id, &self.create_media(&create_jpeg(8, 8)).await)
    }

    /// Returns the stored remake.
    pub async fn create_remake(&self, dish_id: &str) -> Value {
        let body = self.prepare_remake(dish_id).await;
        self.put_remake(&generate_id(), body).await.expect_success()
    }

    pub async fn pull(&self, since: &Value) -> Value {
        self.get(&format!("/sync?since={since}"))
            .await
            .expect_success()
    }

    pub async fn pull_all(&self) -> Value {
        self.pull(&json!(0)).await
    }

    pub async fn spend(&self, export_id: &str, export_type: &str) -> Reply {
        let body = json!({"exportId": export_id, "type": export_type, "sourceId": "2027-W01"});
        self.post("/exports/spend", body).await
    }

    pub async fn get_balance(&self) -> i64 {
        self.get("/coins").await.expect_success()["balance"]
            .as_i64()
            .unwrap()
    }

    /// Follows `nextCursor` and returns the concatenation of each page's `field`.
    pub async fn list_all(&self, path: &str, field: &str) -> Vec<Value> {
        let mut page = self.get(path).await.expect_success();
        let mut items = get_items(&page, field);
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self
                .get(&format!("{path}?cursor={cursor}"))
                .await
                .expect_success();
            items.extend(get_items(&page, field));
        }
        items
    }
}

#[track_caller]
pub fn get_text(object: &Value, field: &str) -> String {
    object[field].as_str().unwrap().to_owned()
}

#[track_caller]
pub fn get_items(object: &Value, field: &str) -> Vec<Value> {
    object[field].as_array().unwrap().clone()
}
