use actix_web::{HttpResponse, get};

/// Reports that the server is accepting requests.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "The server is up")))]
#[get("/health")]
pub async fn get_health() -> HttpResponse {
    HttpResponse::Ok().finish()
}
