en: |
  I watered for three hours
  I watered today
  I have irrigated the field
  I ran the pump for 5 hours yesterday
  we gave water to the wheat this morning
  I already watered it
  note that I irrigated yesterday
  record 40 mm of irrigation
  the drip ran for 90 minutes
  mark the field as irrigated
  I just finished watering
  log two and a half hours of pumping
  I gave 50 millimetres on Monday
  the motor was on for four hours last night
  watering is done
  I watered 10 days ago
  I last watered on Tuesday
  I irrigated for two hours today
  I watered the cotton for 3 hours
  I watered the field yesterday for four hours
hi_latn: |
  maine teen ghante pani diya
  aaj pani de diya hai
  kal 5 ghante pump chalaya tha
  sinchai kar di hai likh lo
  maine gehu me pani laga diya
  do ghante motor chalayi
  sichai ho gayi darj karo
hi: |
  मैंने तीन घंटे पानी दिया
  आज मैंने सिंचाई कर दी
  कल पाँच घंटे पंप चलाया था
  गेहूँ में पानी लगा दिया है लिख लो
  डेढ़ घंटे ड्रिप चलाई
  सिंचाई हो गई दर्ज कर दो
  मैं पानी दे चुका हूँ
  हमने परसों चार घंटे सिंचाई की थी
  मैंने 10 दिन पहले पानी दिया
  मैंने आज दो घंटे पंप चलाया
ta: |
  மூன்று மணி நேரம் தண்ணீர் பாய்ச்சினேன்
  இன்று தண்ணி விட்டுட்டேன்
  நேற்று ஐந்து மணி நேரம் மோட்டார் ஓட்டினேன்
  பாசனம் செய்துவிட்டேன் பதிவு செய்யுங்கள்
  வாழைக்கு தண்ணி பாய்ச்சியாச்சு
  நான் இரண்டு மணி நேரம் தண்ணீர் விட்டேன்
  காலையில் தண்ணி கட்டினேன்
  10 நாள் முன்பு தண்ணீர் பாய்ச்சினேன்
  நான் இன்று மூன்று மணி நேரம் பாசனம் செய்தேன்
ta_latn: |
  moonu mani neram thanni paichinen
  innaiku thanni vittuten
  nethu rendu mani neram motor ottinen
  thanni paichiyachu
  naan thanni vitten
