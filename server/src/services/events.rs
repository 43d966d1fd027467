//! Delivers live-update events to the open sockets of a kitchen.

use std::collections::HashMap;

use parking_lot::Mutex;
use tokio::sync::broadcast;

use crate::{
    error::{ApiResult, ErrorCode},
    models::ids::KitchenId,
};

const CHANNEL_CAPACITY: usize = 16;
const MAX_SUBSCRIBER_COUNT: usize = 20;

#[derive(Clone, Copy, Debug)]
pub enum Event {
    SyncChanged,
    CoinsChanged,
    /// One or all of the kitchen's sessions have ended.
    SessionEnded,
}

#[derive(Default)]
pub struct EventHub(Mutex<HashMap<KitchenId, broadcast::Sender<Event>>>);

impl EventHub {
    pub fn subscribe(&self, kitchen_id: KitchenId) -> ApiResult<broadcast::Receiver<Event>> {
        let mut senders = self.0.lock();
        let sender = senders
            .entry(kitchen_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY));
        if sender.receiver_count() >= MAX_SUBSCRIBER_COUNT {
            return Err(ErrorCode::RateLimited.with_message(format!(
                "the kitchen has {MAX_SUBSCRIBER_COUNT} open sockets"
            )));
        }
        Ok(sender.subscribe())
    }

    pub fn publish(&self, kitchen_id: KitchenId, event: Event) {
        if let Some(sender) = self.0.lock().get(&kitchen_id) {
            // Fails only when no socket is open.
            let _ = sender.send(event);
        }
    }

    pub fn remove_idle_channels(&self) {
        self.0
            .lock()
            .retain(|_, sender| sender.receiver_count() > 0);
    }
}
