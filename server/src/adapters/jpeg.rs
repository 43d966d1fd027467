//! JPEG inspection and re-encoding. Files are read as streams, never whole.

use std::{
    fs::File,
    io::{self, BufReader},
    path::Path,
};

use image::{ExtendedColorType, codecs::jpeg::JpegEncoder};
use zune_jpeg::{
    JpegDecoder,
    zune_core::{colorspace::ColorSpace, options::DecoderOptions},
};

use crate::error::{ApiError, ApiResult, ErrorCode};

const QUALITY_PERCENT: u8 = 85;

/// Reads width and height from the header alone; `None` when the header is invalid.
pub fn read_dimensions(path: &Path) -> io::Result<Option<(usize, usize)>> {
    let mut decoder = open_decoder(path, DecoderOptions::default().set_strict_mode(false))?;
    Ok(decoder
        .decode_headers()
        .ok()
        .and_then(|()| decoder.output_dimensions()))
}

/// Encodes the pixels of a square JPEG anew, which leaves out all metadata and appended data.
pub fn reencode_square(path: &Path, side: u16, pixel_buffer: &mut Vec<u8>) -> ApiResult<Vec<u8>> {
    let create_error = || {
        ErrorCode::InvalidImage
            .with_message(format!("imageKey does not decode as a {side}×{side} JPEG"))
    };
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let mut decoder = open_decoder(path, options)?;
    decoder.decode_headers().map_err(|_| create_error())?;
    if decoder.output_dimensions() != Some((side.into(), side.into())) {
        return Err(create_error());
    }
    // Zeroed, so that no pixel of the previous post can remain.
    pixel_buffer.clear();
    pixel_buffer.resize(usize::from(side).pow(2) * 3, 0);
    decoder
        .decode_into(pixel_buffer)
        .map_err(|_| create_error())?;
    let mut bytes = Vec::new();
    JpegEncoder::new_with_quality(&mut bytes, QUALITY_PERCENT)
        .encode(
            pixel_buffer,
            side.into(),
            side.into(),
            ExtendedColorType::Rgb8,
        )
        .map_err(ApiError::from_internal)?;
    Ok(bytes)
}

fn open_decoder(path: &Path, options: DecoderOptions) -> io::Result<JpegDecoder<BufReader<File>>> {
    // Callers judge the dimensions themselves, before any pixel is decoded.
    let max_side = u16::MAX.into();
    let options = options.set_max_width(max_side).set_max_height(max_side);
    Ok(JpegDecoder::new_with_options(
        BufReader::new(File::open(path)?),
        options,
    ))
}
