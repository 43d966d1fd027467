use std::{
    collections::HashMap,
    io::{BufRead, BufReader},
    path::{Path, PathBuf},
    process::{Child, Command, Output, Stdio},
};

use serde_json::json;
use tempfile::TempDir;

use super::{client::Client, smtp_sink::SmtpSink};

/// The `twinplate-server` binary as a child process, with a temporary directory and an SMTP sink.
pub struct ServerProcess {
    pub variables: HashMap<&'static str, String>,
    /// The program and its leading arguments.
    pub command_line: Vec<String>,
    pub smtp_sink: SmtpSink,
    pub directory: TempDir,
    pub base_url: String,
    pub child: Option<Child>,
}

impl ServerProcess {
    /// Prepares valid settings without starting the server.
    pub fn new() -> Self {
        // Under `target/`, because the system's temporary directory may be in memory.
        let directory = TempDir::new_in(env!("CARGO_TARGET_TMPDIR")).unwrap();
        let smtp_sink = SmtpSink::start();
        let format_path = |name| directory.path().join(name).display().to_string();
        let variables = HashMap::from([
            ("DATABASE_URL", format_path("twinplate.sqlite")),
            ("MEDIA_DIRECTORY", format_path("media")),
            ("BIND_ADDRESS", "127.0.0.1:0".into()),
            ("PUBLIC_URL", "https://twinplate.example".into()),
            ("SESSION_SECRET", uuid::Uuid::new_v4().to_string()),
            ("SMTP_URL", smtp_sink.url.clone()),
            ("MAIL_FROM", "Twinplate <hello@twinplate.example>".into()),
            ("AUTH_RATE_LIMIT_PER_MINUTE", "100000000".into()),
            ("API_RATE_LIMIT_PER_MINUTE", "100000000".into()),
        ]);
        Self {
            variables,
            command_line: vec![env!("CARGO_BIN_EXE_twinplate-server").into()],
            smtp_sink,
            directory,
            base_url: String::new(),
            child: None,
        }
    }

    pub fn get_path(&self, name: &str) -> PathBuf {
        self.directory.path().join(name)
    }

    fn build_command(&self) -> Command {
        let mut command = Command::new(&self.command_line[0]);
        command
            .args(&self.command_line[1..])
            .env_clear()
            .envs(&self.variables);
        command
    }

    /// Returns `false` if the process ends before it listens.
    pub fn try_start(&mut self, stderr: Stdio) -> bool {
        let command = &mut self.build_command();
        let child = self.child.insert(
            command
                .stdout(Stdio::piped())
                .stderr(stderr)
                .spawn()
                .unwrap(),
        );
        let mut line = String::new();
        BufReader::new(child.stdout.as_mut().unwrap())
            .read_line(&mut line)
            .unwrap();
        self.base_url = line.trim().trim_start_matches("listening on ").to_owned();
        !line.is_empty()
    }

    pub fn start(&mut self) {
        assert!(self.try_start(Stdio::inherit()), "the server did not start");
    }

    /// Sends SIGKILL.
    pub fn kill(&mut self) {
        if let Some(mut child) = self.child.take() {
            child.kill().unwrap();
            child.wait().unwrap();
        }
    }

    pub fn run_subcommand(&self, name: &str, directory: &Path) -> Output {
        self.build_command()
            .arg(name)
            .arg(directory)
            .output()
            .unwrap()
    }

    /// Replaces the data with `backup_directory`, as after the loss of the disk, and restarts.
    pub fn restore(&mut self, backup_directory: &Path) {
        self.kill();
        std::fs::remove_dir_all(self.get_path("media")).unwrap();
        let output = self.run_subcommand("restore", backup_directory);
        assert!(output.status.success(), "{output:?}");
        self.start();
    }

    /// Returns the backup's directory.
    pub fn create_backup(&self) -> PathBuf {
        let directory = self.get_path("backup");
        let output = self.run_subcommand("backup", &directory);
        assert!(output.status.success(), "{output:?}");
        directory
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let client = Client::new(&self.base_url);
        client
            .post("/auth/magic-link", json!({"email": email}))
            .await
            .expect_success();
        let reply = client
            .post(
                "/auth/verify",
                json!({"token": self.smtp_sink.get_latest_token()}),
            )
            .await;
        client.with_session(&reply.expect_success())
    }

    /// Points `client` at the port of the current process.
    pub fn reconnect(&self, client: &mut Client) {
        client.base_url.clone_from(&self.base_url);
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.kill();
    }
}
