//! Recently verified session tokens, so that most requests need no signature check or query.

use std::{
    collections::HashMap,
    time::{Duration, Instant},
};

use parking_lot::RwLock;

use crate::models::account::Session;

/// Also the delay until a session deleted in the database console is refused.
const ENTRY_LIFETIME: Duration = Duration::from_secs(60);

#[derive(Default)]
pub struct SessionCache(RwLock<State>);

#[derive(Default)]
struct State {
    entries: HashMap<String, (Session, Instant)>,
    generation: u64,
}

impl SessionCache {
    pub fn get(&self, token: &str) -> Option<Session> {
        let (session, verified_at) = *self.0.read().entries.get(token)?;
        (verified_at.elapsed() < ENTRY_LIFETIME).then_some(session)
    }

    /// Read this before the database lookup whose result goes to `insert`.
    pub fn get_generation(&self) -> u64 {
        self.0.read().generation
    }

    /// Ignores a lookup that began before the latest `clear`: it may have seen an ended session.
    pub fn insert(&self, token: &str, session: Session, generation: u64) {
        let mut state = self.0.write();
        if state.generation == generation {
            state
                .entries
                .insert(token.to_owned(), (session, Instant::now()));
        }
    }

    pub fn clear(&self) {
        let mut state = self.0.write();
        state.generation += 1;
        state.entries = HashMap::new();
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::models::ids::{KitchenId, SessionId};

    #[test]
    fn ignores_a_lookup_that_began_before_a_sign_out() {
        let cache = SessionCache::default();
        let session = Session {
            id: SessionId::generate(),
            kitchen_id: KitchenId::generate(),
        };
        let generation = cache.get_generation();

        cache.clear();
        cache.insert("token", session, generation);

        assert!(cache.get("token").is_none());
    }
}
