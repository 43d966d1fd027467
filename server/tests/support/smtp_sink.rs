use std::{
    io::{self, BufRead, BufReader, Write},
    net::{TcpListener, TcpStream},
    sync::Arc,
    thread,
};

use parking_lot::Mutex;

/// A plain-text SMTP server on loopback that keeps the messages it receives.
pub struct SmtpSink {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpSink {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let messages = Arc::<Mutex<Vec<String>>>::default();
        let shared_messages = Arc::clone(&messages);
        thread::spawn(move || {
            for stream in listener.incoming().flatten() {
                let messages = Arc::clone(&shared_messages);
                thread::spawn(move || serve_connection(&stream, &messages));
            }
        });
        Self { url, messages }
    }

    /// Returns headers and body, with the quoted-printable escapes of a link undone.
    pub fn get_latest_message(&self) -> String {
        self.messages
            .lock()
            .last()
            .unwrap()
            .replace("=\n", "")
            .replace("=3D", "=")
    }

    pub fn get_latest_token(&self) -> String {
        let message = self.get_latest_message();
        let (_, remainder) = message.split_once("#token=").unwrap();
        remainder.lines().next().unwrap().to_owned()
    }
}

fn serve_connection(mut stream: &TcpStream, messages: &Mutex<Vec<String>>) -> io::Result<()> {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    stream.write_all(b"220 sink\r\n")?;
    while let Some(command) = lines.next() {
        if command == "DATA" {
            stream.write_all(b"354 send the message\r\n")?;
            let message: Vec<_> = lines.by_ref().take_while(|line| line != ".").collect();
            messages.lock().push(message.join("\n"));
        }
        stream.write_all(b"250 ok\r\n")?;
    }
    Ok(())
}
