- code: drip_care
  category: irrigation
  name: {en: drip maintenance, hi: ड्रिप की देखभाल, ta: சொட்டுநீர் அமைப்புப் பராமரிப்பு}
  aliases: [drip clogging, clogged, drip blocked, clean drip, drip cleaning, acid treatment, ड्रिप की सफाई, ड्रिप जाम, ड्रिप बंद, ड्रिपर, drip ki safai, drip jam, சொட்டுநீர் அடைப்பு, அடைப்பு, drip adaippu]
  facts:
    - text:
        en: Clean the filter every week, and open the ends of the lines to flush them every two weeks. If white salt still blocks the drippers, ask your supplier for an acid treatment.
        hi: फिल्टर हर हफ्ते साफ करें और हर दो हफ्ते में पाइपों के सिरे खोलकर पानी बहाएं। फिर भी ड्रिपर सफेद नमक से बंद हों तो डीलर से एसिड उपचार कराएं।
        ta: வடிகட்டியை வாரந்தோறும் கழுவி, இரண்டு வாரத்துக்கு ஒருமுறை குழாய் முனைகளைத் திறந்து நீரை ஓடவிடுங்கள். அப்படியும் உப்பு அடைத்தால் விற்பனையாளர் மூலம் அமிலச் சுத்திகரிப்பு செய்யுங்கள்.
      details:
        - en: After giving fertilizer, run plain water for 15 minutes.
          hi: खाद देने के बाद 15 मिनट सादा पानी चलाएं।
          ta: உரம் கொடுத்த பின் 15 நிமிடம் வெறும் நீரை ஓட்டுங்கள்.
      sources: [model_written]

- code: water_saving
  category: irrigation
  name: {en: saving water, hi: पानी की बचत, ta: நீர் சேமிப்பு}
  aliases: [save water, water shortage, drought management, पानी बचा, कम पानी में, सूखे से बचा, pani bacha, kam pani me, தண்ணீர் சேமிக்க, வறட்சி மேலாண்மை, moodakku]
  facts:
    - text:
        en: Mulch the soil, remove weeds and irrigate in the evening, in every second furrow if water is short. Keep what water you have for flowering and grain filling.
        hi: मिट्टी पर मल्च बिछाएं, खरपतवार हटाएं और शाम को सिंचाई करें, पानी कम हो तो एक नाली छोड़कर। जो पानी है उसे फूल और दाना भरने के समय के लिए बचाएं।
        ta: மூடாக்கு இட்டு, களை நீக்கி, மாலையில் நீர் பாய்ச்சுங்கள்; நீர் குறைவானால் ஒரு சால் விட்டு ஒரு சால் பாய்ச்சுங்கள். இருக்கும் நீரைப் பூக்கும், மணி பிடிக்கும் பருவத்துக்கு வையுங்கள்.
      details:
        - en: Level the field and carry water in pipes instead of earth channels.
          hi: खेत समतल करें और कच्ची नाली की जगह पाइप से पानी ले जाएं।
          ta: வயலைச் சமப்படுத்தி, மண் வாய்க்காலுக்குப் பதில் குழாயில் நீர் கொண்டு செல்லுங்கள்.
      sources: [model_written]

- code: salty_water
  category: irrigation
  name: {en: salty irrigation water, hi: खारा पानी, ta: உப்பு நீர்}
  aliases: [salty water, saline water, water testing, खारे पानी, पानी की जांच, khara pani, khare pani, உப்பு தண்ணீர், நீர் பரிசோதனை, uppu thanni]
  facts:
    - text:
        en: Have a bottle of the water tested at a soil laboratory, taken after the pump has run for half an hour. Meanwhile alternate it with good water, and keep it off seedlings.
        hi: पंप आधा घंटा चलाकर एक बोतल पानी लें और मिट्टी जांच प्रयोगशाला में जंचवाएं। तब तक इसे मीठे पानी के साथ बारी-बारी दें और छोटे पौधों को न दें।
        ta: மோட்டாரை அரை மணி நேரம் ஓட்டிய பின் ஒரு புட்டி நீரை எடுத்துப் பரிசோதனை செய்யுங்கள். அதுவரை நல்ல நீருடன் மாற்றி மாற்றிப் பாய்ச்சுங்கள்; இளம் நாற்றுக்கு வேண்டாம்.
      sources: [model_written]
