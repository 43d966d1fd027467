use std::time::{Duration, Instant};

use actix_web::{
    HttpRequest, HttpResponse, get,
    web::{Data, Payload},
};
use actix_ws::{CloseCode, CloseReason, Message, MessageStream};
use tokio::time::{interval_at, timeout};

use super::errors::ErrorBody;
use crate::{
    context::Context,
    error::{ApiError, ErrorCode},
    services::{
        events::Event,
        sessions::{authenticate, create_unauthorized_error},
    },
};

const TOKEN_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const IDLE_TIMEOUT: Duration = Duration::from_secs(90);
const MAX_FRAME_BYTE_COUNT: usize = 1024;
const SYNC_HINT: &str = r#"{"topic":"sync"}"#;
const COINS_HINT: &str = r#"{"topic":"coins"}"#;

enum Disconnect {
    ClientGone,
    Refused(ApiError),
}

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        Self::Refused(error)
    }
}

impl From<actix_ws::Closed> for Disconnect {
    fn from(_: actix_ws::Closed) -> Self {
        Self::ClientGone
    }
}

/// Opens a WebSocket for live-update hints.
///
/// The client's first message is its session token. The server then sends the text frames
/// `{"topic":"sync"}` and `{"topic":"coins"}`. It refuses with close code 1008 and an error code
/// as the reason.
#[utoipa::path(security(()), responses(
    (status = 101, description = "The WebSocket is open"),
    (status = 400, body = ErrorBody, description = "`malformed_request`: not a WebSocket handshake"),
))]
#[get("/events")]
pub async fn open_events(
    context: Data<Context>,
    request: HttpRequest,
    payload: Payload,
) -> Result<HttpResponse, ApiError> {
    let (response, mut socket, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ErrorCode::MalformedRequest.with_message(error.to_string()))?;
    actix_web::rt::spawn(async move {
        let messages = messages.max_frame_size(MAX_FRAME_BYTE_COUNT);
        let reason = match forward_events(&context, &mut socket, messages).await {
            Err(Disconnect::Refused(error)) => Some(CloseReason {
                code: CloseCode::Policy,
                description: serde_json::json!(error.code).as_str().map(str::to_owned),
            }),
            _ => None,
        };
        // Fails only when the socket is already closed.
        let _ = socket.close(reason).await;
    });
    Ok(response)
}

async fn forward_events(
    context: &Context,
    socket: &mut actix_ws::Session,
    mut messages: MessageStream,
) -> Result<(), Disconnect> {
    let Ok(Some(Ok(Message::Text(token)))) = timeout(TOKEN_TIMEOUT, messages.recv()).await else {
        return Err(create_unauthorized_error().into());
    };
    let session = authenticate(context, &token).await?;
    context.rate_limits.check_kitchen(session.kitchen_id)?;
    let mut events = context.events.subscribe(session.kitchen_id)?;
    let mut ping_timer = interval_at((Instant::now() + PING_INTERVAL).into(), PING_INTERVAL);
    let mut last_message_at = Instant::now();
    loop {
        tokio::select! {
            event = events.recv() => {
                authenticate(context, &token).await?;
                match event {
                    Ok(Event::SyncChanged) => socket.text(SYNC_HINT).await?,
                    Ok(Event::CoinsChanged) => socket.text(COINS_HINT).await?,
                    Ok(Event::SessionEnded) => {}
                    // The channel overflowed, so either topic may have been dropped.
                    Err(_) => {
                        socket.text(SYNC_HINT).await?;
                        socket.text(COINS_HINT).await?;
                    }
                }
            }
            message = messages.recv() => match message {
                None | Some(Err(_) | Ok(Message::Close(_))) => return Ok(()),
                Some(Ok(Message::Ping(bytes))) => {
                    last_message_at = Instant::now();
                    socket.pong(&bytes).await?;
                }
                Some(Ok(_)) => last_message_at = Instant::now(),
            },
            _ = ping_timer.tick() => {
                if last_message_at.elapsed() > IDLE_TIMEOUT {
                    return Ok(());
                }
                socket.ping(b"").await?;
            }
        }
    }
}
