use std::{collections::HashMap, net::TcpListener, sync::Arc, time::Duration};

use actix_web::{App, HttpRequest, HttpResponse, HttpServer, http::StatusCode, web};
use parking_lot::Mutex;
use serde_json::Value;

/// For an adapter whose call is expected to succeed.
pub const LONG_TIMEOUT: Duration = Duration::from_secs(60);
/// For an adapter that calls a server which never answers.
pub const SHORT_TIMEOUT: Duration = Duration::from_millis(50);

#[derive(Clone)]
pub struct RecordedRequest {
    pub path: String,
    pub authorization: Option<String>,
    pub form: HashMap<String, String>,
}

#[derive(Default)]
struct State {
    replies: HashMap<String, (u16, Value)>,
    requests: Vec<RecordedRequest>,
}

/// Stands in for Apple or Google on loopback: answers by path, otherwise 404, and records requests.
pub struct StandInServer {
    pub url: String,
    state: Arc<Mutex<State>>,
    handle: actix_web::dev::ServerHandle,
}

impl StandInServer {
    pub fn start() -> Self {
        let (listener, url) = bind_loopback();
        let state = Arc::<Mutex<State>>::default();
        let shared_state = web::Data::from(Arc::clone(&state));
        let server = HttpServer::new(move || {
            App::new()
                .app_data(shared_state.clone())
                .default_service(web::to(handle_request))
        })
        .workers(1)
        .disable_signals()
        .listen(listener)
        .unwrap()
        .run();
        let handle = server.handle();
        std::thread::spawn(|| actix_web::rt::System::new().block_on(server));
        Self { url, state, handle }
    }

    pub fn set_reply(&self, path: &str, status: u16, body: Value) {
        self.state
            .lock()
            .replies
            .insert(path.to_owned(), (status, body));
    }

    pub fn list_requests(&self, path: &str) -> Vec<RecordedRequest> {
        self.state
            .lock()
            .requests
            .iter()
            .filter(|request| request.path == path)
            .cloned()
            .collect()
    }
}

impl Drop for StandInServer {
    fn drop(&mut self) {
        drop(self.handle.stop(false));
    }
}

/// Until someone accepts, the listener takes connections and never answers.
pub fn bind_loopback() -> (TcpListener, String) {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    (listener, url)
}

async fn handle_request(
    state: web::Data<Mutex<State>>,
    request: HttpRequest,
    body: web::Bytes,
) -> HttpResponse {
    let mut state = state.lock();
    let authorization = request.headers().get("authorization");
    state.requests.push(RecordedRequest {
        path: request.path().to_owned(),
        authorization: authorization.map(|value| value.to_str().unwrap().to_owned()),
        form: url::form_urlencoded::parse(&body).into_owned().collect(),
    });
    let (status, body) = state
        .replies
        .get(request.path())
        .cloned()
        .unwrap_or((404, Value::Null));
    HttpResponse::build(StatusCode::from_u16(status).unwrap()).json(body)
}
