use std::{
    hash::Hash,
    net::{IpAddr, Ipv6Addr},
};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};

use crate::{
    error::{ApiResult, ErrorCode, ErrorDetail},
    models::{ids::KitchenId, time::Timestamp},
    settings::Settings,
};

pub struct RateLimits {
    by_address: DefaultKeyedRateLimiter<IpAddr>,
    by_kitchen: DefaultKeyedRateLimiter<KitchenId>,
}

impl RateLimits {
    pub fn new(settings: &Settings) -> Self {
        Self {
            by_address: RateLimiter::keyed(Quota::per_minute(settings.auth_rate_limit_per_minute)),
            by_kitchen: RateLimiter::keyed(Quota::per_minute(settings.api_rate_limit_per_minute)),
        }
    }

    pub fn check_address(&self, address: IpAddr) -> ApiResult<()> {
        // One subscriber controls a whole IPv6 /64.
        let subscriber = match address.to_canonical() {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
            address => address,
        };
        check_key(&self.by_address, &subscriber)
    }

    pub fn check_kitchen(&self, kitchen_id: KitchenId) -> ApiResult<()> {
        check_key(&self.by_kitchen, &kitchen_id)
    }

    pub fn remove_idle_keys(&self) {
        self.by_address.retain_recent();
        self.by_kitchen.retain_recent();
    }
}

fn check_key<K: Clone + Eq + Hash>(limiter: &DefaultKeyedRateLimiter<K>, key: &K) -> ApiResult<()> {
    limiter.check_key(key).map_err(|refusal| {
        let delay = refusal.wait_time_from(limiter.clock().now());
        ErrorCode::RateLimited
            .with_message("too many requests")
            .with_detail(ErrorDetail::RetryAt(Timestamp::now() + delay))
    })
}
