use std::collections::HashMap;

use crate::prelude::*;

const EXPORT_TYPES: [(&str, i64); 4] = [
    ("remakeSheet", 17),
    ("pair", 11),
    ("chapterStrip", 13),
    ("weekBoard", 9),
];
const SEED_COUNT: u64 = 12;
const ROUND_COUNT: usize = 5;
const CONCURRENT_OPERATION_COUNT: usize = 16;
/// Few ids, so that operations collide and repeat.
const EXPORT_COUNT: usize = 20;
const TRANSACTION_COUNT: usize = 3;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
enum Operation {
    Spend(usize),
    Complete(usize),
    Refund(usize),
    Purchase(usize),
}

fn generate_operation(random: &mut fastrand::Rng) -> Operation {
    let index = random.usize(..EXPORT_COUNT);
    match random.u8(..10) {
        0..5 => Operation::Spend(index),
        5..7 => Operation::Complete(index),
        7..9 => Operation::Refund(index),
        _ => Operation::Purchase(index % TRANSACTION_COUNT),
    }
}

async fn send_operation(cook: &Client, operation: Operation) -> Reply {
    let format_id = |index: usize| uuid::Uuid::from_u128(index as u128).to_string();
    match operation {
        Operation::Spend(index) => {
            cook.spend(&format_id(index), EXPORT_TYPES[index % 4].0)
                .await
        }
        Operation::Complete(index) => cook.complete(&format_id(index)).await,
        Operation::Refund(index) => cook.refund(&format_id(index)).await,
        Operation::Purchase(index) => {
            let receipt = cook.create_fake_receipt(&format!("{}-{index}", cook.kitchen_id));
            cook.verify_receipt("appStore", &receipt).await
        }
    }
}

#[actix_web::test]
async fn concurrent_spends_refunds_and_replays_each_apply_once() {
    let server = TestServer::start();
    for seed in 0..SEED_COUNT {
        let cook = server.create_cook().await;
        let mut random = fastrand::Rng::with_seed(seed);
        let mut successes = HashMap::<Operation, bool>::new();
        for _ in 0..ROUND_COUNT {
            let operations: Vec<_> = (0..CONCURRENT_OPERATION_COUNT)
                .map(|_| generate_operation(&mut random))
                .collect();
            let replies = join_all(
                operations
                    .iter()
                    .map(|operation| send_operation(&cook, *operation)),
            )
            .await;
            for (operation, reply) in operations.into_iter().zip(replies) {
                assert!(
                    [200, 204, 402, 404, 409].contains(&reply.status),
                    "seed {seed}: {operation:?} {}",
                    reply.body
                );
                *successes.entry(operation).or_default() |= reply.status < 300;
            }
        }

        let has_succeeded = |operation| successes.get(&operation) == Some(&true);
        let mut expected_balance = 61;
        for index in 0..EXPORT_COUNT {
            let is_refunded = has_succeeded(Operation::Refund(index));
            assert!(
                !(is_refunded && has_succeeded(Operation::Complete(index))),
                "seed {seed}: export {index} gave both file and coins"
            );
            if has_succeeded(Operation::Spend(index)) && !is_refunded {
                expected_balance -= EXPORT_TYPES[index % 4].1;
            }
            if has_succeeded(Operation::Purchase(index)) {
                expected_balance += 45;
            }
        }
        let mut ledger_sum = 0;
        for entry in cook.list_all("/coins", "entries").await.iter().rev() {
            ledger_sum += entry["delta"].as_i64().unwrap();
            assert!(ledger_sum >= 0, "seed {seed}: the balance was negative");
        }
        assert_eq!(
            (cook.get_balance().await, ledger_sum),
            (expected_balance, expected_balance),
            "seed {seed}"
        );
    }
}
