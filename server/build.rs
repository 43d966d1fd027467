fn main() {
    // `embed_migrations!` cannot tell cargo that it reads this directory.
    println!("cargo:rerun-if-changed=migrations");
}
