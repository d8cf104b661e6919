- kinds: [sow.depth]
  crops: [wheat]
  text:
    en: Sow wheat 4 to 6 centimetres deep, into moist soil.
    hi: गेहूं की बुवाई नम मिट्टी में 4 से 6 सेंटीमीटर गहरी करें।
    ta: கோதுமைக்கு ஏற்ற விதைப்பு ஆழம் 4 முதல் 6 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [pau_rabi]

- kinds: [sow.depth]
  crops: [barley]
  text:
    en: Sow barley 4 to 5 centimetres deep, into moist soil.
    hi: जौ की बुवाई नम मिट्टी में 4 से 5 सेंटीमीटर गहरी करें।
    ta: பார்லிக்கு ஏற்ற விதைப்பு ஆழம் 4 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [maize]
  text:
    en: Sow maize 3 to 5 centimetres deep, into moist soil.
    hi: मक्का की बुवाई नम मिट्टी में 3 से 5 सेंटीमीटर गहरी करें।
    ta: மக்காச்சோளத்துக்கு ஏற்ற விதைப்பு ஆழம் 3 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [mustard]
  text:
    en: Sow mustard 3 to 5 centimetres deep, into moist soil.
    hi: सरसों की बुवाई नम मिट्टी में 3 से 5 सेंटीमीटर गहरी करें।
    ta: கடுகுக்கு ஏற்ற விதைப்பு ஆழம் 3 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [chickpea]
  text:
    en: Sow chickpea 8 to 10 centimetres deep, into moist soil.
    hi: चने की बुवाई नम मिट्टी में 8 से 10 सेंटीमीटर गहरी करें।
    ta: கொண்டைக்கடலைக்கு ஏற்ற விதைப்பு ஆழம் 8 முதல் 10 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [soybean]
  text:
    en: Sow soybean 3 to 4 centimetres deep, into moist soil.
    hi: सोयाबीन की बुवाई नम मिट्टी में 3 से 4 सेंटीमीटर गहरी करें।
    ta: சோயாவுக்கு ஏற்ற விதைப்பு ஆழம் 3 முதல் 4 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [groundnut]
  text:
    en: Sow groundnut 4 to 5 centimetres deep, into moist soil.
    hi: मूंगफली की बुवाई नम मिट्टी में 4 से 5 सेंटीमीटर गहरी करें।
    ta: நிலக்கடலைக்கு ஏற்ற விதைப்பு ஆழம் 4 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [cotton]
  text:
    en: Sow cotton 4 to 5 centimetres deep, into moist soil.
    hi: कपास की बुवाई नम मिट्टी में 4 से 5 सेंटीमीटर गहरी करें।
    ta: பருத்திக்கு ஏற்ற விதைப்பு ஆழம் 4 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [green_gram]
  text:
    en: Sow green gram 4 to 5 centimetres deep, into moist soil.
    hi: मूंग की बुवाई नम मिट्टी में 4 से 5 सेंटीमीटर गहरी करें।
    ta: பாசிப்பயறுக்கு ஏற்ற விதைப்பு ஆழம் 4 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [pearl_millet]
  text:
    en: Sow pearl millet 2 to 3 centimetres deep, into moist soil.
    hi: बाजरे की बुवाई नम मिट्टी में 2 से 3 सेंटीमीटर गहरी करें।
    ta: கம்புக்கு ஏற்ற விதைப்பு ஆழம் 2 முதல் 3 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [potato]
  text:
    en: Sow potato 5 to 8 centimetres deep, into moist soil.
    hi: आलू की बुवाई नम मिट्टी में 5 से 8 सेंटीमीटर गहरी करें।
    ta: உருளைக்கிழங்குக்கு ஏற்ற விதைப்பு ஆழம் 5 முதல் 8 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  crops: [garlic]
  text:
    en: Sow garlic 3 to 5 centimetres deep, into moist soil.
    hi: लहसुन की बुवाई नम मिट्टी में 3 से 5 सेंटीमीटर गहरी करें।
    ta: பூண்டுக்கு ஏற்ற விதைப்பு ஆழம் 3 முதல் 5 சென்டிமீட்டர்; ஈர மண்ணில் விதையுங்கள்.
  sources: [pau_vegetables]
