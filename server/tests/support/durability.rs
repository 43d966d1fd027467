//! Kills and backups during mixed writes. The test suite runs them briefly, the benchmark at length.

use std::{cell::Cell, collections::HashSet, time::Duration};

use futures_util::future::join_all;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use super::{
    client::{Client, Reply, get_items, get_text},
    fixtures::{create_dish_body, create_jpeg, create_remake_body, generate_id, pad_file},
    server_process::ServerProcess,
};

const KITCHEN_COUNT: usize = 8;
const PHOTO_BYTE_COUNT: usize = 20_000;

/// One kitchen's writer, with what the server has acknowledged to it.
struct Workload {
    client: Client,
    /// Ids of dishes, remakes and coin entries.
    acknowledged_ids: Vec<String>,
    acknowledged_media_keys: Vec<String>,
}

fn create_photo() -> Vec<u8> {
    pad_file(create_jpeg(8, 8), PHOTO_BYTE_COUNT)
}

/// `None` when the server is gone.
async fn send(request: RequestBuilder, reply_count: &Cell<usize>) -> Option<Value> {
    let body = Reply::receive(request).await.ok()?.expect_success();
    reply_count.set(reply_count.get() + 1);
    Some(body)
}

impl Workload {
    fn new(client: Client) -> Self {
        Self {
            client,
            acknowledged_ids: Vec::new(),
            acknowledged_media_keys: Vec::new(),
        }
    }

    async fn write_until_disconnected(&mut self, reply_count: &Cell<usize>) -> Option<()> {
        let client = &self.client;
        let send_json = |method, path: &str, body: Value| {
            send(client.build_request(method, path).json(&body), reply_count)
        };
        // A kill between a spend and its refund would otherwise use up the balance.
        let unsettled = send(
            client.build_request(Method::GET, "/exports?status=spent"),
            reply_count,
        )
        .await?;
        for export in get_items(&unsettled, "items") {
            send_json(Method::POST, "/exports/refund", export).await?;
        }
        loop {
            let (dish_id, remake_id) = (generate_id(), generate_id());
            let key = get_text(
                &send(client.build_upload(&create_photo()), reply_count).await?,
                "key",
            );
            self.acknowledged_media_keys.push(key.clone());
            send_json(
                Method::PUT,
                &format!("/dishes/{dish_id}"),
                create_dish_body(),
            )
            .await?;
            self.acknowledged_ids.push(dish_id.clone());
            send_json(
                Method::PUT,
                &format!("/remakes/{remake_id}"),
                create_remake_body(&dish_id, &key),
            )
            .await?;
            self.acknowledged_ids.push(remake_id.clone());
            let export = json!({"exportId": generate_id(), "type": "pair", "sourceId": remake_id});
            let spend = send_json(Method::POST, "/exports/spend", export.clone()).await?;
            self.acknowledged_ids.push(get_text(&spend, "coinEntryId"));
            send_json(Method::POST, "/exports/refund", export).await?;
        }
    }

    /// Asserts that the acknowledged writes exist, that every stored remake has its photo, and
    /// that the balance equals the ledger.
    async fn assert_intact(&self) {
        let mut records = self.client.list_all("/coins", "entries").await;
        let ledger_sum: i64 = records
            .iter()
            .map(|entry| entry["delta"].as_i64().unwrap())
            .sum();
        assert_eq!(self.client.get_balance().await, ledger_sum);

        let mut page = json!({"revision": 0, "hasMore": true});
        while page["hasMore"] == true {
            page = self.client.pull(&page["revision"]).await;
            records.extend([get_items(&page, "dishes"), get_items(&page, "remakes")].concat());
        }
        let stored_ids: HashSet<_> = records
            .iter()
            .map(|record| get_text(record, "id"))
            .collect();
        for id in &self.acknowledged_ids {
            assert!(
                stored_ids.contains(id),
                "acknowledged record {id} is missing"
            );
        }

        let named_keys = records
            .iter()
            .filter_map(|record| record["photoRemoteKey"].as_str());
        let keys: HashSet<_> = named_keys
            .chain(self.acknowledged_media_keys.iter().map(String::as_str))
            .collect();
        let photo = create_photo();
        for key in keys {
            let reply = self.client.get(&format!("/media/{key}")).await;
            assert!(reply.bytes == photo, "media {key} is missing or damaged");
        }
    }
}

async fn start_workloads(server: &mut ServerProcess) -> Vec<Workload> {
    server.start();
    let mut workloads = Vec::new();
    for index in 0..KITCHEN_COUNT {
        workloads.push(Workload::new(
            server.sign_in(&format!("cook{index}@example.com")).await,
        ));
    }
    workloads
}

/// Writes until `interrupt`, which starts after `min_reply_count` replies, has killed the server.
/// Returns the number of replies and the output of `interrupt`.
async fn write_until<T>(
    workloads: &mut [Workload],
    min_reply_count: usize,
    interrupt: impl Future<Output = T>,
) -> (usize, T) {
    let reply_count = Cell::new(0);
    let writers = workloads
        .iter_mut()
        .map(|workload| workload.write_until_disconnected(&reply_count));
    let delayed_interrupt = async {
        while reply_count.get() < min_reply_count {
            tokio::time::sleep(Duration::from_millis(1)).await;
        }
        interrupt.await
    };
    let (_, output) = tokio::join!(join_all(writers), delayed_interrupt);
    (reply_count.get(), output)
}

/// Returns the number of acknowledged requests.
pub async fn assert_writes_survive_kills(kill_count: usize) -> usize {
    let mut server = ServerProcess::new();
    let mut workloads = start_workloads(&mut server).await;
    let mut random = fastrand::Rng::with_seed(1);
    let mut reply_count = 0;
    for _ in 0..kill_count {
        reply_count += write_until(&mut workloads, random.usize(20..200), async {
            server.kill()
        })
        .await
        .0;
        server.start();
        for workload in &mut workloads {
            server.reconnect(&mut workload.client);
        }
    }
    for workload in &workloads {
        workload.assert_intact().await;
    }
    reply_count
}

/// Takes a backup while writes continue, after about `initial_request_count` earlier requests.
pub async fn assert_backup_under_writes_restores(initial_request_count: usize) {
    let mut server = ServerProcess::new();
    let mut workloads = start_workloads(&mut server).await;
    write_until(&mut workloads, initial_request_count, async {
        server.kill()
    })
    .await;
    server.start();
    // Only what was acknowledged before the backup began has to be in it.
    let mut concurrent_workloads = Vec::new();
    for workload in &mut workloads {
        server.reconnect(&mut workload.client);
        concurrent_workloads.push(Workload::new(workload.client.clone()));
    }

    let back_up_and_kill = async {
        let task = tokio::task::spawn_blocking(move || {
            let backup_directory = server.create_backup();
            server.kill();
            (server, backup_directory)
        });
        task.await.unwrap()
    };
    let (_, (mut server, backup_directory)) =
        write_until(&mut concurrent_workloads, 50, back_up_and_kill).await;

    server.restore(&backup_directory);
    for workload in &mut workloads {
        server.reconnect(&mut workload.client);
        workload.assert_intact().await;
    }
}
