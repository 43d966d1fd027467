use std::sync::Arc;

use aws_lc_rs::digest::{SHA256, digest};
use base64::{
    Engine,
    prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD},
};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    KeyUsagePurpose,
};
use twinplate_server::adapters::app_store::{APPLE_ROOT_CERTIFICATE, AppStoreVerifier};

use crate::prelude::*;

const BUNDLE_ID: &str = "example.twinplate";
const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const RECEIPT_SIGNER_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];

/// A generated certificate chain in the shape of Apple's.
struct Signer {
    /// DER, leaf first.
    chain: [Vec<u8>; 3],
    key: EncodingKey,
}

fn create_parameters(name: &str, is_authority: bool, oid: Option<&[u64]>) -> CertificateParams {
    let mut parameters = CertificateParams::default();
    parameters.distinguished_name.push(DnType::CommonName, name);
    parameters
        .custom_extensions
        .extend(oid.map(|oid| CustomExtension::from_oid_content(oid, vec![5, 0])));
    if is_authority {
        parameters.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
        parameters.key_usages = vec![KeyUsagePurpose::KeyCertSign];
    }
    parameters
}

impl Signer {
    fn generate(leaf_oid: Option<&[u64]>) -> Self {
        let generate_key = || KeyPair::generate_for(&rcgen::PKCS_ECDSA_P256_SHA256).unwrap();
        let root =
            CertifiedIssuer::self_signed(create_parameters("Root", true, None), generate_key())
                .unwrap();
        let intermediate_parameters =
            create_parameters("Intermediate", true, Some(INTERMEDIATE_OID));
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_parameters, generate_key(), &root).unwrap();
        let leaf_key = generate_key();
        let leaf = create_parameters("Leaf", false, leaf_oid)
            .signed_by(&leaf_key, &intermediate)
            .unwrap();
        Self {
            chain: [leaf.der(), intermediate.der(), root.der()].map(|der| der.to_vec()),
            key: EncodingKey::from_ec_der(leaf_key.serialized_der()),
        }
    }

    fn sign(&self, changes: Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            self.chain
                .iter()
                .map(|der| BASE64_STANDARD.encode(der))
                .collect(),
        );
        let transaction = json!({
            "transactionId": generate_id(), "bundleId": BUNDLE_ID, "productId": "coins_45", "type": "Consumable",
            "quantity": 1, "environment": "Production", "signedDate": chrono::Utc::now().timestamp_millis(),
        });
        jsonwebtoken::encode(&header, &merge(transaction, changes), &self.key).unwrap()
    }
}

async fn start_trusting(signer: &Signer) -> (TestServer, Client) {
    let verifier = AppStoreVerifier::new(&signer.chain[2], BUNDLE_ID, 1).unwrap();
    let server =
        TestServer::start_with(|_, adapters| adapters.app_store = Some(Arc::new(verifier)));
    let cook = server.create_cook().await;
    (server, cook)
}

async fn start_with_signer() -> (TestServer, Client, Signer) {
    let signer = Signer::generate(Some(RECEIPT_SIGNER_OID));
    let (server, cook) = start_trusting(&signer).await;
    (server, cook, signer)
}

#[test]
fn embedded_root_is_apple_root_ca_g3() {
    let hash: String = digest(&SHA256, APPLE_ROOT_CERTIFICATE)
        .as_ref()
        .iter()
        .map(|byte| format!("{byte:02x}"))
        .collect();

    assert_eq!(
        hash,
        "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    );
}

#[actix_web::test]
async fn signed_transaction_credits_its_pack_times_its_quantity() {
    let (_server, cook, signer) = start_with_signer().await;
    let receipt = signer.sign(json!({"quantity": 3, "appAccountToken": cook.kitchen_id}));

    let result = cook
        .verify_receipt("appStore", &receipt)
        .await
        .expect_success();

    assert_eq!(result, json!({"creditedCoinCount": 135, "balance": 196}));
}

#[actix_web::test]
async fn transaction_signed_again_credits_once() {
    let (_server, cook, signer) = start_with_signer().await;

    for _ in 0..2 {
        cook.verify_receipt("appStore", &signer.sign(json!({"transactionId": "7"})))
            .await
            .expect_success();
    }

    assert_eq!(cook.get_balance().await, 106);
}

#[actix_web::test]
async fn unacceptable_transaction_credits_nothing() {
    let (_server, cook, signer) = start_with_signer().await;
    for changes in [
        json!({"bundleId": "example.other"}),
        json!({"revocationDate": 1_700_000_000_000_i64}),
        json!({"type": "Non-Consumable"}),
        json!({"environment": "Xcode"}),
        json!({"environment": "LocalTesting"}),
        json!({"quantity": -1}),
    ] {
        cook.verify_receipt("appStore", &signer.sign(changes))
            .await
            .assert_error(422, "invalid_receipt");
    }
    assert_eq!(cook.get_balance().await, 61);
}

#[actix_web::test]
async fn forged_transaction_credits_nothing() {
    let (_server, cook, signer) = start_with_signer().await;
    let mut other_signer = Signer::generate(Some(RECEIPT_SIGNER_OID));
    let untrusted_chain = other_signer.sign(json!({}));
    other_signer.chain = signer.chain.clone();
    let wrong_key = other_signer.sign(json!({}));
    let genuine = signer.sign(json!({}));
    let payload = genuine.split('.').nth(1).unwrap();
    let claims = String::from_utf8(BASE64_URL_SAFE_NO_PAD.decode(payload).unwrap()).unwrap();
    let altered = genuine.replace(
        payload,
        &BASE64_URL_SAFE_NO_PAD.encode(claims.replace("coins_45", "coins_1000")),
    );

    for receipt in [
        untrusted_chain,
        wrong_key,
        altered,
        cook.create_fake_receipt("1"),
    ] {
        cook.verify_receipt("appStore", &receipt)
            .await
            .assert_error(422, "invalid_receipt");
    }
}

#[actix_web::test]
async fn certificate_that_is_not_a_receipt_signer_is_refused() {
    let signer = Signer::generate(None);
    let (_server, cook) = start_trusting(&signer).await;

    cook.verify_receipt("appStore", &signer.sign(json!({})))
        .await
        .assert_error(422, "invalid_receipt");
}

#[actix_web::test]
async fn transaction_of_another_kitchen_credits_nothing() {
    let (server, cook, signer) = start_with_signer().await;
    let receipt = signer.sign(json!({"appAccountToken": server.create_cook().await.kitchen_id}));

    cook.verify_receipt("appStore", &receipt)
        .await
        .assert_error(409, "receipt_for_another_kitchen");
}

#[actix_web::test]
async fn sandbox_credits_at_most_2000_coins() {
    let (_server, cook, signer) = start_with_signer().await;
    for (product_id, expected_coin_count) in [
        ("coins_1000", 1000),
        ("coins_640", 640),
        ("coins_640", 360),
        ("coins_20", 0),
    ] {
        let receipt = signer.sign(json!({"environment": "Sandbox", "productId": product_id}));

        let result = cook
            .verify_receipt("appStore", &receipt)
            .await
            .expect_success();

        assert_eq!(result["creditedCoinCount"], expected_coin_count);
    }
}
