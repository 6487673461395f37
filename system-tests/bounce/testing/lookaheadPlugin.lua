-- An Ardour DSP script that delays its input and reports that as latency, like a limiter.
ardour { ["type"] = "dsp", name = "Lookahead", license = "MIT", author = "Levare", description = "" }

local LATENCY_SAMPLES = 3000
local delay_lines = { {}, {} }
local position = 0

function dsp_ioconfig()
  return { { audio_in = 2, audio_out = 2 } }
end

function dsp_latency()
  return LATENCY_SAMPLES
end

function dsp_run(inputs, outputs, sample_count)
  for channel, delay_line in ipairs(delay_lines) do
    local input, output = inputs[channel]:array(), outputs[channel]:array()
    for sample = 1, sample_count do
      local index = (position + sample) % LATENCY_SAMPLES + 1
      output[sample], delay_line[index] = delay_line[index] or 0, input[sample]
    end
  end
  position = position + sample_count
end
